import { MAX_RATING } from '@keyhako/core'
import Star from 'lucide-react-native/icons/star'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Section } from '../ui/Section'
import { colors } from '../ui/tokens'
import { Touchable } from '../ui/Touchable'

interface RatingInputProps {
  rating: number | null
  error?: string
  onChange(rating: number): void
}

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1)

export function RatingInput({ rating, error, onChange }: RatingInputProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Section label={t('log.form.rating')} error={error}>
      <View role="radiogroup" aria-label={t('log.form.rating')} style={styles.row}>
        {RATINGS.map((value) => {
          const isFilled = value <= (rating ?? 0)
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === rating}
              aria-label={t('common.stars', { count: value })}
              onPress={() => onChange(value)}
              style={styles.star}
            >
              <Star
                size={42}
                strokeWidth={1.7}
                color={isFilled ? colors.star : colors.inactive}
                fill={isFilled ? colors.star : 'none'}
              />
            </Touchable>
          )
        })}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  star: { flex: 1, maxWidth: 62, minHeight: 50, alignItems: 'center', justifyContent: 'center' }
})
