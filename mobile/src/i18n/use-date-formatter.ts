import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { isSameYear } from 'date-fns/isSameYear'
import { enUS } from 'date-fns/locale/en-US'
import { ja } from 'date-fns/locale/ja'
import { parseISO } from 'date-fns/parseISO'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { common } from './en/common'
import { useLanguage } from './use-language'

type DateStyle = keyof typeof common.dateFormats

/** A string is an ISO instant, or a YYYY-MM-DD date in local time. */
type DateInput = Date | string

export interface DateFormatter {
  formatDate(date: DateInput, style: DateStyle): string
  /** "5 Jan", with the year if it is not the year of `now`. */
  formatRecentDate(date: DateInput, now: Date): string
  /** "4 months ago". */
  formatTimeSince(date: DateInput, now: Date): string
}

export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation()
  const locale = useLanguage() === 'ja' ? ja : enUS
  return useMemo(() => {
    const formatDate: DateFormatter['formatDate'] = (date, style) =>
      format(parseDate(date), t(`common.dateFormats.${style}`), { locale })
    return {
      formatDate,
      formatRecentDate: (date, now) =>
        formatDate(date, isSameYear(parseDate(date), now) ? 'dayMonth' : 'dayMonthYear'),
      formatTimeSince: (date, now) =>
        formatDistanceStrict(parseDate(date), now, { locale, addSuffix: true })
    }
  }, [t, locale])
}

function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : date
}
