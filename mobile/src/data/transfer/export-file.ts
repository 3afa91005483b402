import { collectExportData, formatExportJson, formatHistoryCsv } from '@keyhako/core'
import { lightFormat } from 'date-fns/lightFormat'
import type { TextFile } from '../../app/services'
import type { BaseStores } from '../base-stores'

export type ExportFormat = 'json' | 'csv'

export function createExportFile(
  { services, libraryStore, catalog }: BaseStores,
  format: ExportFormat
): TextFile {
  const now = services.clock.getNow()
  const name = `keyhako-${lightFormat(now, 'yyyy-MM-dd')}.${format}`
  const { library } = libraryStore.state.getState()
  const data = collectExportData(library, catalog.state.getState().songsById)
  if (format === 'json')
    return { name, mimeType: 'application/json', text: formatExportJson(data, now) }

  const text = formatHistoryCsv(data.performances, { timeZone: services.device.getTimeZone() })
  return { name, mimeType: 'text/csv', text }
}
