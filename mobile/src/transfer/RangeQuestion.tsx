import type { VocalRange } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useNoteFormatter } from '../common/use-note-formatter'
import { CheckRow } from '../ui/CheckRow'
import { Question } from './Question'

interface RangeQuestionProps {
  current: VocalRange
  imported: VocalRange
  shouldReplace: boolean
  onChange(shouldReplace: boolean): void
}

export function RangeQuestion({
  current,
  imported,
  shouldReplace,
  onChange
}: RangeQuestionProps): ReactElement {
  const { t } = useTranslation()
  const formatNote = useNoteFormatter()

  function describeRange({ low, high, falsettoHigh }: VocalRange): string {
    const chestRange = `${formatNote(low)} – ${formatNote(high)}`
    return falsettoHigh
      ? `${chestRange} (${t('profile.falsettoTo', { note: formatNote(falsettoHigh) })})`
      : chestRange
  }

  return (
    <Question text={t('transfer.rangeConflict.question')}>
      <CheckRow
        role="radio"
        label={t('transfer.rangeConflict.keep', { range: describeRange(current) })}
        isChecked={!shouldReplace}
        onPress={() => onChange(false)}
      />
      <CheckRow
        role="radio"
        label={t('transfer.rangeConflict.replace', { range: describeRange(imported) })}
        isChecked={shouldReplace}
        onPress={() => onChange(true)}
      />
    </Question>
  )
}
