import {
  collectExportData,
  createCsvRowFormatter,
  formatExportJson,
  joinCsvRecords
} from '@keyhako/core'
import { lightFormat } from 'date-fns/lightFormat'
import type { TextFile } from '../../app/services'
import type { BaseStores } from '../base-stores'
import { createSlicer } from './slicer'

export type ExportFormat = 'json' | 'csv'

export async function createExportFile(
  { services, libraryStore, catalog }: BaseStores,
  format: ExportFormat
): Promise<TextFile> {
  const slicer = createSlicer(services.clock)
  const now = services.clock.getNow()
  const name = `keyhako-${lightFormat(now, 'yyyy-MM-dd')}.${format}`
  const { library } = libraryStore.state.getState()
  const data = collectExportData(library, catalog.state.getState().songsById)
  await slicer.yieldIfDue({ stage: 'saving', fraction: 0 })
  if (format === 'json') {
    return { name, mimeType: 'application/json', text: formatExportJson(data, now) }
  }

  const formatRow = createCsvRowFormatter(services.device.getTimeZone())
  const records = await slicer.mapItems('saving', data.performances, formatRow)
  return { name, mimeType: 'text/csv', text: joinCsvRecords(records) }
}
