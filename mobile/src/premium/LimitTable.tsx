import { FREE_LIMITS, PREMIUM_LIMITS } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RowGroup, groupedRowStyles } from '../ui/RowGroup'
import { Text } from '../ui/Text'
import { CONFINED_TEXT_MAX_SCALE, spacing } from '../ui/tokens'

const LIMIT_NAMES = ['aiRefreshesPerDay', 'autoPicksPerSession', 'moodTags'] as const

/** The free and premium limits, side by side. */
export function LimitTable(): ReactElement {
  const { t } = useTranslation()
  const formatLimit = (limit: number): string =>
    Number.isFinite(limit) ? String(limit) : t('premium.limits.unlimited')

  return (
    <RowGroup>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        <View style={styles.nameColumn} />
        <Text
          maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}
          variant="caption"
          color="textSecondary"
          style={styles.freeColumn}
        >
          {t('premium.limits.free')}
        </Text>
        <Text
          maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}
          variant="label"
          color="accent"
          style={styles.premiumColumn}
        >
          {t('premium.limits.premium')}
        </Text>
      </View>
      {LIMIT_NAMES.map((limitName) => {
        const name = t(`premium.limits.${limitName}`)
        const free = formatLimit(FREE_LIMITS[limitName])
        const premium = formatLimit(PREMIUM_LIMITS[limitName])
        return (
          <View
            key={limitName}
            accessible
            role="group"
            aria-label={t('premium.limits.rowLabel', { name, free, premium })}
            style={styles.row}
          >
            <Text maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE} style={styles.nameColumn}>
              {name}
            </Text>
            <Text
              maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}
              color="textSecondary"
              style={styles.freeColumn}
            >
              {free}
            </Text>
            <Text
              maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}
              variant="strong"
              color="accent"
              style={styles.premiumColumn}
            >
              {premium}
            </Text>
          </View>
        )
      })}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  row: { ...groupedRowStyles.row, gap: spacing.xs },
  headerRow: { minHeight: 40 },
  nameColumn: { flex: 4 },
  freeColumn: { flex: 1, textAlign: 'center' },
  premiumColumn: { flex: 2, textAlign: 'center' }
})
