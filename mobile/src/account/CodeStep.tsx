import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
  type SignInAddress
} from '@keyhako/core'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { typography } from '../ui/tokens'
import { useExclusiveAction } from '../ui/use-exclusive-action'
import { FieldSpinner } from './FieldSpinner'
import { ResendCodeButton } from './ResendCodeButton'
import { describeSignInError } from './sign-in-error-text'
import { SignInQuestionSheet } from './SignInQuestionSheet'
import { useSignIn } from './use-sign-in'

interface CodeStepProps {
  address: SignInAddress
  /** Returns to the address step. */
  onRestart(): void
}

export function CodeStep({ address, onRestart }: CodeStepProps): ReactElement {
  const { t } = useTranslation()
  const { question, startSignIn, answerQuestion, cancelSignIn } = useSignIn()
  // A complete code is submitted from the change event, before state would hold it.
  const textRef = useRef('')
  const [errorMessage, setErrorMessage] = useState<string>()
  const { runAction: submitCode, isRunning } = useExclusiveAction(verifyCode)
  const addressText = address.email ?? address.phone

  async function verifyCode(): Promise<void> {
    const { data: code } = signInCodeSchema.safeParse(textRef.current)
    if (code === undefined) {
      setErrorMessage(t('account.code.incomplete', { length: SIGN_IN_CODE_LENGTH }))
      return
    }
    try {
      await startSignIn({ ...address, code })
    } catch (error) {
      setErrorMessage(describeSignInError(t, error))
    }
  }

  function changeText(text: string): void {
    textRef.current = text
    setErrorMessage(undefined)
    if (signInCodeSchema.validate(text)) void submitCode()
  }

  function closeQuestion(): void {
    cancelSignIn()
    onRestart()
  }

  return (
    <Screen
      header={<StackHeader title={t('account.code.title')} />}
      footer={<Button label={t('account.signIn.title')} onPress={() => void submitCode()} />}
    >
      <ScrollContent>
        <Text color="textSecondary">
          {t('account.code.sentTo', {
            address: addressText,
            length: SIGN_IN_CODE_LENGTH,
            minutes: SIGN_IN_CODE_LIFETIME_MINUTES
          })}
        </Text>
        <TextField
          autoFocus
          isMonospaced
          label={t('account.code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          error={errorMessage}
          accessory={isRunning && <FieldSpinner label={t('account.code.checking')} />}
          onChangeText={changeText}
          onSubmitEditing={submitCode}
          style={styles.codeInput}
        />
        <ResendCodeButton address={address} onErrorChange={setErrorMessage} />
        <Button
          variant="quiet"
          label={t(`account.signIn.${address.email ? 'email' : 'phone'}.change`)}
          onPress={onRestart}
        />
      </ScrollContent>
      {question && (
        <SignInQuestionSheet
          question={question}
          address={addressText}
          onAnswer={answerQuestion}
          onClose={closeQuestion}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  codeInput: {
    minHeight: 64,
    fontSize: typography.title.fontSize,
    letterSpacing: 6,
    textAlign: 'center'
  }
})
