import Calendar from 'lucide-react-native/icons/calendar'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppData } from '../data/hooks'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { MenuRow } from '../ui/MenuRow'
import { MonthCalendar } from '../ui/MonthCalendar'
import { Sheet } from '../ui/Sheet'
import { useSheet } from '../ui/use-sheet'
import { Question } from './Question'

interface UndatedQuestionProps {
  rowCount: number
  day: Date | null
  onChange(day: Date): void
}

export function UndatedQuestion({ rowCount, day, onChange }: UndatedQuestionProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const now = useAppData().services.clock.getNow()
  const { isOpen, openSheet, closeSheet } = useSheet()

  function selectDay(selectedDay: Date): void {
    closeSheet()
    onChange(selectedDay)
  }

  return (
    <Question text={t('transfer.undated.question', { count: rowCount })}>
      <MenuRow
        icon={Calendar}
        label={day ? formatDate(day, 'weekdayDate') : t('transfer.undated.choose')}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={t('transfer.undated.choose')} onClose={closeSheet}>
          <MonthCalendar selectedDate={day ?? now} latestDate={now} onSelectDay={selectDay} />
        </Sheet>
      )}
    </Question>
  )
}
