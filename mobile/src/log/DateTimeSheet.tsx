import { getSessionStart, getTimeInSession } from '@keyhako/core'
import { min } from 'date-fns/min'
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

/** The calendar's days are session days, so 01:00 on the 5th is the night that began on the 5th. */
export function DateTimeSheet({
  initialDate,
  now,
  onSelect,
  onClose
}: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation()
  const [day, setDay] = useState(() => getSessionStart(initialDate))
  const [time, setTime] = useState({
    hours: initialDate.getHours(),
    minutes: initialDate.getMinutes()
  })

  return (
    <Sheet
      title={t('log.form.dateTitle')}
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" label={t('log.form.now')} onPress={() => onSelect(null)} />
          <Button
            label={t('common.done')}
            onPress={() => onSelect(min([getTimeInSession(day, time), now]))}
          />
        </Columns>
      }
    >
      <MonthCalendar selectedDate={day} latestDate={getSessionStart(now)} onSelectDay={setDay} />
      <Columns>
        <PickerField
          label={t('common.calendar.hour')}
          options={HOUR_OPTIONS}
          value={time.hours}
          onChange={(hours) => setTime({ ...time, hours })}
        />
        <PickerField
          label={t('common.calendar.minute')}
          options={MINUTE_OPTIONS}
          value={time.minutes}
          onChange={(minutes) => setTime({ ...time, minutes })}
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
