import { findDayHeading } from '@keyhako/core'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { SectionLabel } from '../ui/SectionLabel'
import { spacing } from '../ui/tokens'

interface DayHeadingProps {
  sungAt: string
  /** Undefined for the first row of the list. */
  previousSungAt: string | undefined
  /** The current session day, as YYYY-MM-DD. */
  today: string
}

/** Renders only above the first row of a session day. */
export const DayHeading = memo(function DayHeading({
  sungAt,
  previousSungAt,
  today
}: DayHeadingProps): ReactElement | null {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const date = findDayHeading(new Date(sungAt), previousSungAt ? new Date(previousSungAt) : null)
  if (date === null) return null
  return (
    <View style={styles.heading}>
      <SectionLabel>
        {date === today ? t('history.today') : formatDate(date, 'weekdayDate')}
      </SectionLabel>
    </View>
  )
})

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm }
})
