import type { ImportOptions, ImportResult } from './import-file'

const MAX_LISTED_ITEMS = 50

/** The import command's output. Its last line is the outcome. */
export function formatImportResult(
  { changes, problems, warnings, unchangedCount }: ImportResult,
  { isDryRun }: ImportOptions
): string {
  const warningLines = truncateLines(warnings.map((warning) => `Warning: ${warning}`))
  if (problems.length > 0) {
    const problemLines = truncateLines(
      problems.map(({ line, message }) => `Line ${line}: ${message}.`)
    )
    const outcome = `Nothing was imported: ${problems.length} ${problems.length === 1 ? 'error' : 'errors'}.`
    return [...warningLines, ...problemLines, outcome].join('\n')
  }

  const updates = changes.filter(({ isNew }) => !isNew).map(({ description }) => description)
  const additions = changes.filter(({ isNew }) => isNew).map(({ description }) => description)
  const counts = `${additions.length} added, ${updates.length} updated, ${unchangedCount} unchanged`
  const outcome = isDryRun ? `Dry run, nothing was written: ${counts}.` : `Imported: ${counts}.`
  return [...truncateLines(additions), ...truncateLines(updates), ...warningLines, outcome].join(
    '\n'
  )
}

function truncateLines(lines: string[]): string[] {
  if (lines.length <= MAX_LISTED_ITEMS) return lines
  return [...lines.slice(0, MAX_LISTED_ITEMS), `… and ${lines.length - MAX_LISTED_ITEMS} more`]
}
