import { formatTimestamp } from '../../library'
import { EXPORT_FORMAT, EXPORT_SECTIONS, EXPORT_VERSION, type ExportData } from './export-schema'

/** Writes one item a line, which a person can read and search, and is smaller than full indentation. */
export function formatExportJson(data: ExportData, exportedAt: Date): string {
  const header = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: formatTimestamp(exportedAt),
    range: data.range
  }
  const members = [
    ...Object.entries(header).map(([name, value]) => `  "${name}": ${JSON.stringify(value)}`),
    ...EXPORT_SECTIONS.map((section) => `  "${section}": ${formatItems(data[section])}`)
  ]
  return `{\n${members.join(',\n')}\n}\n`
}

function formatItems(items: readonly object[]): string {
  if (items.length === 0) return '[]'
  return `[\n${items.map((item) => `    ${JSON.stringify(item)}`).join(',\n')}\n  ]`
}
