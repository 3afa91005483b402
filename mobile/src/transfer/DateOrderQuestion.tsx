import type { DateOrder, DateQuestion } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { CheckRow } from '../ui/CheckRow'
import { Question } from './Question'

interface DateOrderQuestionProps {
  question: DateQuestion
  value: DateOrder | undefined
  onChange(order: DateOrder): void
}

export function DateOrderQuestion({
  question,
  value,
  onChange
}: DateOrderQuestionProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  return (
    <Question text={t('transfer.dateOrder.question', { dateText: question.dateText })}>
      {question.readings.map(({ order, date }) => (
        <CheckRow
          key={order}
          role="radio"
          label={t(`transfer.dateOrder.${order}`, { date: formatDate(date, 'dayMonthYear') })}
          isChecked={order === value}
          onPress={() => onChange(order)}
        />
      ))}
    </Question>
  )
}
