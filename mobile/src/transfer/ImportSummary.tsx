import { countRowsByTable } from '@keyhako/core'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CopyCheck from 'lucide-react-native/icons/copy-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { Banner } from '../ui/Banner'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'
import { RowCountList } from './RowCountList'
import type { Preview } from './use-import-preview'

interface ImportSummaryProps extends Preview {
  onShowProblems(): void
}

/** What the import would add, and what it would leave out. */
export function ImportSummary({ reading, plan, onShowProblems }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation()
  const hasCatalog = useStore(useAppData().catalog.state, (state) => state.songsById.size > 0)
  const rowCounts = useMemo(() => countRowsByTable(plan.drafts), [plan])
  const songCount = plan.songs.length
  const matchedCount = plan.songs.filter((song) => song.songRef.kind === 'catalog').length
  const notes = [
    hasCatalog && songCount > 0 && t('transfer.preview.matches', { matchedCount, songCount }),
    reading.layout && rowCounts.listEntries && t('transfer.preview.destinations'),
    reading.skippedLineCount > 0 &&
      t('transfer.preview.skippedLines', { count: reading.skippedLineCount })
  ].filter(Boolean)

  return (
    <Section label={t('transfer.preview.additions')}>
      {!hasCatalog && <Banner icon={CloudOff} message={t('transfer.preview.noCatalog')} />}
      {plan.drafts.length > 0 ? (
        <RowCountList rowCounts={rowCounts} />
      ) : (
        <Text>{t('transfer.preview.nothingNew')}</Text>
      )}
      {notes.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {notes.join('\n')}
        </Text>
      )}
      {plan.duplicateCount > 0 && (
        <Banner
          icon={CopyCheck}
          message={t('transfer.preview.duplicates', { count: plan.duplicateCount })}
        />
      )}
      {reading.problems.length > 0 && (
        <Banner
          icon={TriangleAlert}
          message={t('transfer.preview.problems', { count: reading.problems.length })}
          action={{ label: t('transfer.preview.showProblems'), onPress: onShowProblems }}
        />
      )}
    </Section>
  )
}
