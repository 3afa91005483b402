import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { isSameDay } from 'date-fns/isSameDay'
import { isSameMonth } from 'date-fns/isSameMonth'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfWeek } from 'date-fns/startOfWeek'
import type { LucideIcon } from 'lucide-react-native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left'
import ChevronsRight from 'lucide-react-native/icons/chevrons-right'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { MIN_TOUCH_SIZE, colors, radii } from './tokens'
import { Touchable } from './Touchable'

interface MonthCalendarProps {
  selectedDate: Date
  latestDate: Date
  onSelectDay(day: Date): void
}

const DAYS_PER_WEEK = 7
/** Always six weeks, so that the arrows stay under the thumb from month to month. */
const VISIBLE_DAY_COUNT = 6 * DAYS_PER_WEEK

export function MonthCalendar({
  selectedDate,
  latestDate,
  onSelectDay
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const [month, setMonth] = useState(() => startOfMonth(selectedDate))
  const days = Array.from({ length: VISIBLE_DAY_COUNT }, (_, index) =>
    addDays(startOfWeek(month), index)
  )

  function renderArrow(icon: LucideIcon, label: string, monthOffset: number): ReactElement {
    const targetMonth = addMonths(month, monthOffset)
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={targetMonth > latestDate}
        onPress={() => setMonth(targetMonth)}
      />
    )
  }

  function renderDay(day: Date): ReactElement {
    if (!isSameMonth(day, month))
      return <View key={day.getTime()} style={[styles.cell, styles.day]} />
    const isSelected = isSameDay(day, selectedDate)
    return (
      <Touchable
        key={day.getTime()}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(day, 'weekdayDate')}
        disabled={day > latestDate}
        onPress={() => onSelectDay(day)}
        style={[styles.cell, styles.day, isSelected && styles.selectedDay]}
      >
        <Text variant="strong" color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.5}>
          {day.getDate()}
        </Text>
      </Touchable>
    )
  }

  return (
    <View>
      <View style={styles.header}>
        {renderArrow(ChevronsLeft, t('common.calendar.previousYear'), -12)}
        {renderArrow(ChevronLeft, t('common.calendar.previousMonth'), -1)}
        <Text variant="strong" style={styles.month}>
          {formatDate(month, 'monthYear')}
        </Text>
        {renderArrow(ChevronRight, t('common.calendar.nextMonth'), 1)}
        {renderArrow(ChevronsRight, t('common.calendar.nextYear'), 12)}
      </View>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <View key={day.getDay()} aria-hidden style={styles.cell}>
            <Text variant="micro" color="textSecondary">
              {formatDate(day, 'weekday')}
            </Text>
          </View>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', minHeight: 24, alignItems: 'center', justifyContent: 'center' },
  day: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.control },
  selectedDay: { backgroundColor: colors.accent }
})
