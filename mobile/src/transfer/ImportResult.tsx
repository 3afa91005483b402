import { countRowsByTable } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useEffect, useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import type { ScreenProps } from '../app/routes'
import type { LastImport } from '../data/transfer/import-store'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { Section } from '../ui/Section'
import { StackHeader } from '../ui/StackHeader'
import { RowCountList } from './RowCountList'

interface ImportResultProps {
  lastImport: LastImport
  onResume(): Promise<void>
  onUndo(): Promise<void>
  onStartOver(): void
}

const STATUS_ICONS = {
  saved: CircleCheck,
  saveFailed: TriangleAlert,
  undone: Undo2,
  undoFailed: TriangleAlert
}

export function ImportResult({
  lastImport: { status, changes },
  onResume,
  onUndo,
  onStartOver
}: ImportResultProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>()
  const rowCounts = useMemo(
    () => countRowsByTable(changes.map(({ written }) => written)),
    [changes]
  )
  const title = t(`transfer.result.${status}.title`)
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])

  const hasAddedRows = changes.length > 0 && (status === 'saved' || status === 'saveFailed')
  const hasSetFirstRange = changes.some(
    ({ written, previous }) => written.table === 'profile' && !previous
  )
  const isListOnly = !rowCounts.performances && Boolean(rowCounts.listEntries)

  return (
    <Screen
      header={<StackHeader title={t('transfer.start.title')} />}
      footer={
        <>
          {hasAddedRows && (
            <Button
              variant="secondary"
              icon={Undo2}
              label={t('transfer.result.undo')}
              onPress={onUndo}
            />
          )}
          {status === 'saved' && (
            <Button
              label={t(isListOnly ? 'transfer.result.openMyList' : 'transfer.result.openHistory')}
              onPress={() =>
                navigation.popTo('Home', { screen: isListOnly ? 'MyList' : 'History' })
              }
            />
          )}
          {status === 'saveFailed' && <Button label={t('common.tryAgain')} onPress={onResume} />}
          {status === 'undoFailed' && <Button label={t('transfer.result.undo')} onPress={onUndo} />}
          {status === 'undone' && (
            <Button label={t('transfer.result.importAnother')} onPress={onStartOver} />
          )}
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          icon={STATUS_ICONS[status]}
          title={title}
          message={t(`transfer.result.${status}.message`)}
        />
        {hasAddedRows && (
          <Section label={t('transfer.result.added')}>
            <RowCountList rowCounts={rowCounts} />
          </Section>
        )}
        {status === 'saved' && (
          <Button variant="link" label={t('transfer.result.importAnother')} onPress={onStartOver} />
        )}
        {status === 'undone' && hasSetFirstRange && (
          <Banner icon={TriangleAlert} message={t('transfer.result.rangeKept')} />
        )}
      </ScrollContent>
    </Screen>
  )
}
