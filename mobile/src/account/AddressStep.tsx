import { emailAddressSchema, phoneNumberSchema, type SignInAddress } from '@keyhako/core'
import CloudAlert from 'lucide-react-native/icons/cloud-exclamation-point'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { usePageOpener } from '../common/use-page-opener'
import { hasErrorCode } from '../data/api-client'
import { useAppData } from '../data/hooks'
import { useLanguage } from '../i18n/use-language'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { Segments } from '../ui/Segments'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { useExclusiveAction } from '../ui/use-exclusive-action'
import { FieldSpinner } from './FieldSpinner'
import { describeSignInError } from './sign-in-error-text'

interface AddressStepProps {
  initialText: string
  onContinue(address: SignInAddress): void
}

const METHODS = ['email', 'phone'] as const
type Method = (typeof METHODS)[number]

const INPUT_TYPES = { email: 'email', phone: 'tel' } as const

export function AddressStep({ initialText, onContinue }: AddressStepProps): ReactElement {
  const { t } = useTranslation()
  const language = useLanguage()
  const openPage = usePageOpener()
  const { account, diagnostics } = useAppData()
  const isSessionLost = useStore(account.state, (state) => state.status === 'sessionLost')
  const isInitialPhone = phoneNumberSchema.validate(initialText)
  const [isPhoneOffered, setIsPhoneOffered] = useState(isInitialPhone)
  const [method, setMethod] = useState<Method>(isInitialPhone ? 'phone' : 'email')
  const [texts, setTexts] = useState({ email: '', phone: '', [method]: initialText })
  const [failure, setFailure] = useState<{ message: string; isThrottled: boolean } | null>(null)
  const { runAction: submitAddress, isRunning } = useExclusiveAction(requestCode)
  const address = parseAddress(method, texts[method])

  useEffect(() => {
    account.fetchSignInMethods().then(
      ({ phone }) => setIsPhoneOffered((wasOffered) => wasOffered || phone),
      (error) => diagnostics.logError('signIn.methods', error)
    )
  }, [account, diagnostics])

  async function requestCode(): Promise<void> {
    if (!address) {
      setFailure({ message: t(`account.signIn.${method}.invalid`), isThrottled: false })
      return
    }
    setFailure(null)
    try {
      await account.requestCode({ ...address, language })
      onContinue(address)
    } catch (error) {
      const isThrottled = hasErrorCode(error, 'rate_limited')
      setFailure({ message: describeSignInError(t, error), isThrottled })
    }
  }

  function changeMethod(newMethod: Method): void {
    setMethod(newMethod)
    setFailure(null)
  }

  function changeText(text: string): void {
    setTexts({ ...texts, [method]: text })
    setFailure(null)
  }

  return (
    <Screen
      header={<StackHeader title={t('account.signIn.title')} />}
      footer={<Button label={t('account.signIn.sendCode')} onPress={() => void submitAddress()} />}
    >
      <ScrollContent>
        {isSessionLost ? (
          <Banner
            icon={CloudAlert}
            message={t('account.signIn.sessionLost')}
            action={{ label: t('account.signIn.dismiss'), onPress: account.signOut }}
          />
        ) : (
          <Text color="textSecondary">{t('account.signIn.introduction')}</Text>
        )}
        {isPhoneOffered && (
          <Segments
            options={METHODS.map((value) => ({ value, label: t(`account.signIn.${value}.tab`) }))}
            value={method}
            onChange={changeMethod}
          />
        )}
        <TextField
          key={method}
          autoFocus
          label={t(`account.signIn.${method}.label`)}
          placeholder={t(`account.signIn.${method}.placeholder`)}
          inputMode={INPUT_TYPES[method]}
          autoComplete={INPUT_TYPES[method]}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          defaultValue={texts[method]}
          error={failure?.message}
          accessory={isRunning && <FieldSpinner label={t('account.signIn.sending')} />}
          onChangeText={changeText}
          onSubmitEditing={submitAddress}
        />
        <Text variant="caption" color="textSecondary">
          {t('account.signIn.noPassword')}
        </Text>
        {failure?.isThrottled && address && (
          <Button
            variant="link"
            label={t('account.signIn.haveCode')}
            onPress={() => onContinue(address)}
          />
        )}
        <Button variant="quiet" label={t('profile.privacy')} onPress={() => openPage('privacy')} />
      </ScrollContent>
    </Screen>
  )
}

function parseAddress(method: Method, text: string): SignInAddress | null {
  const { data } = (method === 'email' ? emailAddressSchema : phoneNumberSchema).safeParse(text)
  if (data === undefined) return null
  return method === 'email' ? { email: data } : { phone: data }
}
