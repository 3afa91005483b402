import {
  MAX_LENGTH,
  type ExportProblem,
  type ImportProblem,
  type ImportProblemCode,
  type TableName
} from '@keyhako/core'
import type { TFunction } from 'i18next'

interface ProblemText {
  location: string
  /** The text at fault, or the title of the item at fault. May be empty. */
  value: string
  message: string
}

const SECTION_TABLES: Record<ExportProblem['section'], TableName> = {
  range: 'profile',
  tags: 'moodTags',
  customSongs: 'customSongs',
  performances: 'performances',
  myList: 'listEntries',
  setlists: 'setlistItems'
}

/** The messages of these codes do not say what a valid value is, so the field's hint follows. */
const GENERIC_CODES: ImportProblemCode[] = [
  'unreadable',
  'outOfRange',
  'tooManyDecimals',
  'tooLong'
]

export function describeProblem(t: TFunction, problem: ImportProblem | ExportProblem): ProblemText {
  return 'line' in problem ? describeLineProblem(t, problem) : describeItemProblem(t, problem)
}

function describeLineProblem(
  t: TFunction,
  { line, code, field, value }: ImportProblem
): ProblemText {
  const location = t('transfer.problems.line', { line })
  const message = t(`transfer.problems.codes.${code}`)
  if (field === null) return { location, value, message }

  const hint = t(`transfer.problems.hints.${field}`, MAX_LENGTH)
  return {
    location: `${location} · ${t(`transfer.columns.fields.${field}`)}`,
    value,
    message: GENERIC_CODES.includes(code) ? `${message} ${hint}` : message
  }
}

function describeItemProblem(
  t: TFunction,
  { section, itemNumber, field, title }: ExportProblem
): ProblemText {
  const sectionName = t(`transfer.tables.${SECTION_TABLES[section]}`)
  return {
    location:
      section === 'range'
        ? sectionName
        : t('transfer.problems.item', { section: sectionName, number: itemNumber }),
    value: title ?? '',
    message: field
      ? t('transfer.problems.invalidField', { field })
      : t('transfer.problems.invalidItem')
  }
}
