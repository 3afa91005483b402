import { hasMissingSongs, type Library, type RowCounts } from '@keyhako/core'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Download from 'lucide-react-native/icons/download'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useAppData, useLibrary } from '../data/hooks'
import { createExportFile, type ExportFormat } from '../data/transfer/export-file'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { CheckRow } from '../ui/CheckRow'
import { RowGroup } from '../ui/RowGroup'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { Section } from '../ui/Section'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { showToast } from '../ui/toast/toast'
import { RowCountList } from './RowCountList'

const EXPORT_FORMATS: ExportFormat[] = ['json', 'csv']

export function ExportScreen(): ReactElement {
  const { t } = useTranslation()
  const appData = useAppData()
  const [format, setFormat] = useState<ExportFormat>('json')
  const songsById = useStore(appData.catalog.state, (state) => state.songsById)
  const isAnySongMissing = useLibrary((library) => hasMissingSongs(library, songsById))
  const rowCounts = useLibrary(useShallow((library) => countExportedRows(library, format)))
  const hasRows = Object.values(rowCounts).some((rowCount) => rowCount > 0)

  async function saveFile(): Promise<void> {
    try {
      const file = await createExportFile(appData, format)
      const outcome = await appData.services.files.saveFile(file)
      if (outcome === 'saved') showToast({ message: t('transfer.export.saved') })
    } catch (error) {
      appData.diagnostics.logError('export.save', error)
      showToast({ tone: 'error', message: t('transfer.export.saveFailed') })
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('transfer.export.title')} />}
      footer={
        <Button
          icon={Download}
          label={t('transfer.export.save')}
          disabled={!hasRows}
          onPress={saveFile}
        />
      }
    >
      <ScrollContent>
        {isAnySongMissing && <Banner icon={CloudOff} message={t('transfer.export.missingSongs')} />}
        <Section label={t('transfer.export.format')}>
          <RowGroup>
            {EXPORT_FORMATS.map((option) => (
              <CheckRow
                key={option}
                role="radio"
                label={t(`transfer.export.formats.${option}`)}
                isChecked={option === format}
                onPress={() => setFormat(option)}
              />
            ))}
          </RowGroup>
          <Text variant="caption" color="textSecondary">
            {t(`transfer.export.descriptions.${format}`)}
          </Text>
        </Section>
        <Section label={t('transfer.export.contents')}>
          {hasRows ? (
            <RowCountList rowCounts={rowCounts} />
          ) : (
            <Text color="textSecondary">{t('transfer.export.nothing')}</Text>
          )}
        </Section>
      </ScrollContent>
    </Screen>
  )
}

function countExportedRows(library: Library, format: ExportFormat): RowCounts {
  const performances = library.listPerformances().length
  if (format === 'csv') return { performances }
  return {
    performances,
    listEntries: library.listEntries().length,
    setlistItems: library.listSetlistItems().length,
    customSongs: library.listCustomSongs().length,
    moodTags: library.listTags().length,
    profile: library.getVocalRange() ? 1 : 0
  }
}
