import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import type { ScreenProps } from '../app/routes'
import { useDiscardGuard } from '../common/use-discard-guard'
import { useAppData } from '../data/hooks'
import type { ImportRequest } from '../data/transfer/plan-import'
import { Screen } from '../ui/Screen'
import { StackHeader } from '../ui/StackHeader'
import { showToast } from '../ui/toast/toast'
import { ImportPreview } from './ImportPreview'
import { ImportProgressState } from './ImportProgressState'
import { ImportResult } from './ImportResult'
import { ImportStart, type NamedSource } from './ImportStart'

/** Leads from choosing a source, through its preview, to the result. */
export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation()
  const { imports } = useAppData()
  const { progress, lastImport } = useStore(imports.state)
  const [pastedText, setPastedText] = useState('')
  const [confirmedText, setConfirmedText] = useState('')
  const [namedSource, setNamedSource] = useState<NamedSource | null>(null)
  const [isResultShown, setIsResultShown] = useState(progress !== null)
  const { discardSheet } = useDiscardGuard(pastedText !== '' && pastedText !== confirmedText)

  /** The task goes on if the singer leaves the screen, and a toast then reports how it ended. */
  async function runImportTask(task: () => Promise<void>): Promise<void> {
    await task()
    const status = imports.state.getState().lastImport?.status
    if (!status || navigation.isFocused()) return
    const tone = status === 'saved' || status === 'undone' ? 'success' : 'error'
    showToast({ tone, message: t(`transfer.result.${status}.title`) })
  }

  function confirmImport(request: ImportRequest): Promise<void> {
    setConfirmedText(pastedText)
    setNamedSource(null)
    setIsResultShown(true)
    return runImportTask(() => imports.saveImport(request))
  }

  function renderStep(): ReactElement {
    if (progress) {
      return (
        <Screen header={<StackHeader title={t('transfer.start.title')} />}>
          <ImportProgressState progress={progress} />
        </Screen>
      )
    }
    if (isResultShown && lastImport) {
      return (
        <ImportResult
          lastImport={lastImport}
          onResume={() => runImportTask(() => imports.resumeImport(lastImport))}
          onUndo={() => runImportTask(() => imports.undoImport(lastImport))}
          onStartOver={() => setIsResultShown(false)}
        />
      )
    }
    if (namedSource) {
      return (
        <ImportPreview
          {...namedSource}
          onConfirm={confirmImport}
          onStartOver={() => setNamedSource(null)}
        />
      )
    }
    return (
      <ImportStart
        pastedText={pastedText}
        onChangePastedText={setPastedText}
        onOpenSource={setNamedSource}
        onShowLastImport={() => setIsResultShown(true)}
      />
    )
  }

  return (
    <>
      {renderStep()}
      {discardSheet}
    </>
  )
}
