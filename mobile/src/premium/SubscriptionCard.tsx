import type { StoreName } from '@keyhako/core'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import ExternalLink from 'lucide-react-native/icons/external-link'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Linking, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { showToast } from '../ui/toast/toast'
import { colors, spacing } from '../ui/tokens'

const SUBSCRIPTION_SETTINGS_URLS: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions'
}

/** A premium singer's status and expiry, and the way to the store's subscription settings. */
export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const { premiumUntil, store } = useStore(useAppData().premium.state)
  const title = t('premium.status.active')
  // The card replaces the purchase button, so a screen reader would otherwise miss the result.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])

  function openSubscriptionSettings(storeName: StoreName): void {
    Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[storeName]).catch(() =>
      showToast({ tone: 'error', message: t('profile.linkFailed') })
    )
  }

  return (
    <Card>
      <View style={styles.row}>
        <BadgeCheck size={28} color={colors.success} />
        <View style={styles.status}>
          <Text variant="strong">{title}</Text>
          {premiumUntil !== null && (
            <Text variant="caption" color="textSecondary">
              {t('premium.status.until', { date: formatDate(premiumUntil, 'dayMonthYear') })}
            </Text>
          )}
        </View>
      </View>
      <Text color="textSecondary">{t(`premium.status.manageIn.${store ?? 'unknown'}`)}</Text>
      {store !== null && (
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={t('premium.status.manage')}
          onPress={() => openSubscriptionSettings(store)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1 }
})
