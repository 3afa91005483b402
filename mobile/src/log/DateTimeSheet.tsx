import { set } from 'date-fns/set'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { Columns } from '../ui/Columns'
import { MonthCalendar } from '../ui/MonthCalendar'
import type { Option } from '../ui/option'
import { PickerField } from '../ui/PickerField'
import { Sheet } from '../ui/Sheet'

interface DateTimeSheetProps {
  initialDate: Date
  now: Date
  /** Null means now. */
  onSelect(date: Date | null): void
  onClose(): void
}

const HOUR_OPTIONS = createClockOptions(24)
const MINUTE_OPTIONS = createClockOptions(60)

export function DateTimeSheet({
  initialDate,
  now,
  onSelect,
  onClose
}: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation()
  const [date, setDate] = useState(initialDate)
  const time = { hours: date.getHours(), minutes: date.getMinutes() }

  return (
    <Sheet
      title={t('log.form.dateTitle')}
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" label={t('log.form.now')} onPress={() => onSelect(null)} />
          <Button label={t('common.done')} onPress={() => onSelect(date)} />
        </Columns>
      }
    >
      <MonthCalendar
        selectedDate={date}
        latestDate={now}
        onSelectDay={(day) => setDate(set(day, time))}
      />
      <Columns>
        <PickerField
          label={t('common.calendar.hour')}
          options={HOUR_OPTIONS}
          value={time.hours}
          onChange={(hours) => setDate(set(date, { hours }))}
        />
        <PickerField
          label={t('common.calendar.minute')}
          options={MINUTE_OPTIONS}
          value={time.minutes}
          onChange={(minutes) => setDate(set(date, { minutes }))}
        />
      </Columns>
    </Sheet>
  )
}

function createClockOptions(count: number): Option<number>[] {
  return Array.from({ length: count }, (_, value) => ({
    value,
    label: String(value).padStart(2, '0')
  }))
}
