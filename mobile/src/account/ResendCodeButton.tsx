import type { SignInAddress } from '@keyhako/core'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppData } from '../data/hooks'
import { useLanguage } from '../i18n/use-language'
import { Button } from '../ui/Button'
import { Text } from '../ui/Text'
import { showToast } from '../ui/toast/toast'
import { MIN_TOUCH_SIZE } from '../ui/tokens'
import { describeSignInError } from './sign-in-error-text'

interface ResendCodeButtonProps {
  address: SignInAddress
  onErrorChange(message: string | undefined): void
}

const RESEND_DELAY_SECONDS = 30
const TICK_MS = 1_000

/** Counts down from when it is mounted, and from each code that it sends. */
export function ResendCodeButton({ address, onErrorChange }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation()
  const language = useLanguage()
  const { account, services } = useAppData()
  const { clock } = services
  // It reads the clock, because timers stop while the singer is in their mail app.
  const [now, setNow] = useState(clock.getNow)
  const [sentAt, setSentAt] = useState(now)
  const remainingSeconds = RESEND_DELAY_SECONDS - differenceInSeconds(now, sentAt)
  const isWaiting = remainingSeconds > 0

  useEffect(() => {
    if (isWaiting) return clock.startTimer(TICK_MS, () => setNow(clock.getNow()))
  }, [clock, isWaiting, now])

  async function resendCode(): Promise<void> {
    onErrorChange(undefined)
    try {
      await account.requestCode({ ...address, language })
      setSentAt(clock.getNow())
      setNow(clock.getNow())
      showToast({ message: t('account.code.resent') })
    } catch (error) {
      onErrorChange(describeSignInError(t, error))
    }
  }

  return isWaiting ? (
    <View style={styles.countdown}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('account.code.resendIn', { seconds: remainingSeconds })}
      </Text>
    </View>
  ) : (
    <Button variant="link" label={t('account.code.resend')} onPress={resendCode} />
  )
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' }
})
