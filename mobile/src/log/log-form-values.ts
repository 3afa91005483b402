import {
  MAX_LENGTH,
  MAX_TAGS_PER_PERFORMANCE,
  ORIGINAL_KEY,
  copyKey,
  countCodePoints,
  findTagNameProblem,
  formatScore,
  formatTimestamp,
  getPerformanceKey,
  parseScore,
  sanitizeOptionalText,
  sanitizeText,
  type Library,
  type Performance,
  type PerformanceInput,
  type SongKey,
  type SongRef
} from '@keyhako/core'
import type { FormikErrors } from 'formik'
import type { TFunction } from 'i18next'

export interface LogFormValues {
  key: SongKey | null
  rating: number | null
  scoreText: string
  machine: string | null
  tagNames: string[]
  /** Typed in the new-tag field but not yet added. Save includes it. */
  newTagText: string
  memo: string
  /** Null means the moment of saving. */
  sungAt: string | null
}

export function createNewValues(
  key: SongKey | null | undefined,
  machine: string | null
): LogFormValues {
  return {
    key: copyKey(key ?? ORIGINAL_KEY),
    rating: null,
    scoreText: '',
    machine,
    tagNames: [],
    newTagText: '',
    memo: '',
    sungAt: null
  }
}

export function createEditValues(library: Library, performance: Performance): LogFormValues {
  return {
    key: getPerformanceKey(performance),
    rating: performance.rating,
    scoreText: performance.score === null ? '' : formatScore(performance.score),
    machine: performance.machine,
    tagNames: library.resolveTags(performance.tagIds).map((tag) => tag.name),
    newTagText: '',
    memo: performance.memo ?? '',
    sungAt: performance.sungAt
  }
}

/** An imported performance may have no rating, and editing it must not force the singer to invent one. */
export function validateLogForm(
  t: TFunction,
  values: LogFormValues,
  isRatingRequired: boolean
): FormikErrors<LogFormValues> {
  const errors: FormikErrors<LogFormValues> = {}
  const scoreProblem = parseScore(values.scoreText).problem
  if (isRatingRequired && values.rating === null) errors.rating = t('log.form.ratingRequired')
  if (scoreProblem) errors.scoreText = t(`log.form.scoreProblem.${scoreProblem}`)
  if (findTagNameProblem(values.newTagText) === 'tooLong') {
    errors.newTagText = t('common.tooLong', { limit: MAX_LENGTH.tagName })
  } else if (listTagNames(values).length > MAX_TAGS_PER_PERFORMANCE) {
    errors.newTagText = t('log.form.tooManyTags', { limit: MAX_TAGS_PER_PERFORMANCE })
  }
  if (countCodePoints(sanitizeText(values.memo)) > MAX_LENGTH.memo) {
    errors.memo = t('common.tooLong', { limit: MAX_LENGTH.memo })
  }
  return errors
}

/** `values` must have passed `validateLogForm`. */
export function createPerformanceInput(
  id: string,
  songRef: SongRef,
  values: LogFormValues,
  now: Date
): PerformanceInput {
  return {
    id,
    songRef,
    keyShift: values.key?.keyShift ?? null,
    octaveShift: values.key?.octaveShift ?? 0,
    rating: values.rating,
    score: parseScore(values.scoreText).score ?? null,
    machine: values.machine,
    tagNames: listTagNames(values),
    memo: sanitizeOptionalText(values.memo),
    sungAt: values.sungAt ?? formatTimestamp(now)
  }
}

function listTagNames({ tagNames, newTagText }: LogFormValues): string[] {
  return tagNames.concat(sanitizeOptionalText(newTagText) ?? [])
}
