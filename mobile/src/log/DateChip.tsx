import { formatTimestamp } from '@keyhako/core'
import Calendar from 'lucide-react-native/icons/calendar'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppData } from '../data/hooks'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { Chip } from '../ui/Chip'
import { useSheet } from '../ui/use-sheet'
import { DateTimeSheet } from './DateTimeSheet'

interface DateChipProps {
  /** Null means now. */
  sungAt: string | null
  onChange(sungAt: string | null): void
}

export function DateChip({ sungAt, onChange }: DateChipProps): ReactElement {
  const { t } = useTranslation()
  const { formatRecentDate } = useDateFormatter()
  const now = useAppData().services.clock.getNow()
  const sheet = useSheet()
  const label = sungAt === null ? t('log.form.now') : formatRecentDate(sungAt, now)

  function selectDate(date: Date | null): void {
    sheet.closeSheet()
    onChange(date && formatTimestamp(date))
  }

  return (
    <>
      <Chip
        icon={Calendar}
        label={label}
        accessibilityLabel={t('log.form.dateLabel', { date: label })}
        onPress={sheet.openSheet}
      />
      {sheet.isOpen && (
        <DateTimeSheet
          initialDate={sungAt === null ? now : new Date(sungAt)}
          now={now}
          onSelect={selectDate}
          onClose={sheet.closeSheet}
        />
      )}
    </>
  )
}
