import { MAX_RATING } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from './Text'

/** A read-only rating. It is text, because five icons in every list row are costly to mount. */
export function Stars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation()
  return (
    <Text
      role="img"
      aria-label={t('common.stars', { count: rating })}
      variant="caption"
      color="star"
    >
      {'★'.repeat(rating)}
      <Text variant="caption" color="textSecondary">
        {'☆'.repeat(MAX_RATING - rating)}
      </Text>
    </Text>
  )
}
