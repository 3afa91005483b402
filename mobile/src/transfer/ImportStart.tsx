import {
  MAX_TABLE_BYTES,
  MAX_TABLE_LINES,
  readImportSource,
  type ImportFailure,
  type ImportSource,
  type ImportSourceResult
} from '@keyhako/core'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { openImportFile } from '../data/transfer/read-import'
import { createSlicer } from '../data/transfer/slicer'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ErrorText } from '../ui/ErrorText'
import { MenuRow } from '../ui/MenuRow'
import { RowGroup } from '../ui/RowGroup'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { Segments } from '../ui/Segments'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'

export interface NamedSource {
  name: string
  source: ImportSource
}

interface ImportStartProps {
  pastedText: string
  onChangePastedText(text: string): void
  onOpenSource(namedSource: NamedSource): void
  onShowLastImport(): void
}

const INPUT_METHODS = ['file', 'paste'] as const
type InputMethod = (typeof INPUT_METHODS)[number]

const SIZE_LIMITS = { megabytes: MAX_TABLE_BYTES / 2 ** 20, lines: MAX_TABLE_LINES }

export function ImportStart({
  pastedText,
  onChangePastedText,
  onOpenSource,
  onShowLastImport
}: ImportStartProps): ReactElement {
  const { t } = useTranslation()
  const { services, diagnostics, imports } = useAppData()
  const lastStatus = useStore(imports.state, (state) => state.lastImport?.status)
  const [inputMethod, setInputMethod] = useState<InputMethod>(pastedText ? 'paste' : 'file')
  const [failure, setFailure] = useState<ImportFailure | 'unreadableFile' | null>(null)

  function handleResult(name: string, result: ImportSourceResult): void {
    setFailure(result.failure)
    if (result.source) onOpenSource({ name, source: result.source })
  }

  async function chooseFile(): Promise<void> {
    setFailure(null)
    try {
      const file = await services.files.pickFile()
      if (file) handleResult(file.name, await openImportFile(file, createSlicer(services.clock)))
    } catch (error) {
      diagnostics.logError('import.open', error)
      setFailure('unreadableFile')
    }
  }

  function previewPastedText(): void {
    handleResult(t('transfer.start.pastedName'), readImportSource(pastedText))
  }

  function changeInputMethod(method: InputMethod): void {
    setInputMethod(method)
    setFailure(null)
  }

  return (
    <Screen
      header={
        <>
          <StackHeader title={t('transfer.start.title')} />
          <Segments
            options={INPUT_METHODS.map((value) => ({
              value,
              label: t(`transfer.start.segments.${value}`)
            }))}
            value={inputMethod}
            onChange={changeInputMethod}
          />
        </>
      }
      footer={
        <>
          {failure && <ErrorText>{t(`transfer.failures.${failure}`, SIZE_LIMITS)}</ErrorText>}
          {inputMethod === 'file' ? (
            <Button icon={FolderOpen} label={t('transfer.start.chooseFile')} onPress={chooseFile} />
          ) : (
            <Button label={t('transfer.start.preview')} onPress={previewPastedText} />
          )}
        </>
      }
    >
      <ScrollContent>
        {lastStatus && lastStatus !== 'undone' && (
          <RowGroup>
            <MenuRow
              icon={Undo2}
              label={t('transfer.start.lastImport')}
              value={t(`transfer.result.${lastStatus}.title`)}
              onPress={onShowLastImport}
            />
          </RowGroup>
        )}
        {inputMethod === 'file' ? (
          <EmptyState
            icon={FileSpreadsheet}
            title={t('transfer.start.heading')}
            message={t('transfer.start.explanation', SIZE_LIMITS)}
          />
        ) : (
          <>
            <TextField
              multiline
              autoCorrect={false}
              autoCapitalize="none"
              label={t('transfer.start.pasteLabel')}
              placeholder={t('transfer.start.pastePlaceholder')}
              defaultValue={pastedText}
              onChangeText={onChangePastedText}
              style={styles.pasteField}
            />
            <Text variant="caption" color="textSecondary">
              {t('transfer.start.pasteHint')}
            </Text>
          </>
        )}
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  pasteField: { minHeight: 160 }
})
