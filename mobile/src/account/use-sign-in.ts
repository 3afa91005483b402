import type { SignInAnswers, SignInQuestion, SignInRequest } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useSave } from '../common/use-save'
import type { VerifiedSignIn } from '../data/account/sign-in'
import { useAppData } from '../data/hooks'
import { showToast } from '../ui/toast/toast'

interface SignInFlow {
  question: SignInQuestion | null
  /** Rejects if the server does not accept the code. */
  startSignIn(request: SignInRequest): Promise<void>
  answerQuestion(answer: SignInAnswers): Promise<void>
  cancelSignIn(): void
}

/** Takes a code through any questions to a session, and then leaves the screen. */
export function useSignIn(): SignInFlow {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { account, preferences } = useAppData()
  const { runWrite } = useSave()
  const [question, setQuestion] = useState<SignInQuestion | null>(null)
  // A code works once, so its result is kept for a retry after a failed write.
  const attemptRef = useRef<{ signIn: VerifiedSignIn; answers: SignInAnswers } | null>(null)

  async function startSignIn(request: SignInRequest): Promise<void> {
    attemptRef.current ??= { signIn: await account.verifyCode(request), answers: {} }
    Keyboard.dismiss()
    await answerQuestion({})
  }

  async function answerQuestion(answer: SignInAnswers): Promise<void> {
    const attempt = attemptRef.current
    if (!attempt) return
    // While it is null, a second answer or a cancellation is ignored.
    attemptRef.current = null
    const { signIn } = attempt
    const answers = { ...attempt.answers, ...answer }
    const result = await runWrite(async () => ({
      nextQuestion: await account.completeSignIn(signIn, answers)
    }))
    if (!result) {
      attemptRef.current = attempt
      return
    }

    setQuestion(result.nextQuestion)
    if (result.nextQuestion) attemptRef.current = { signIn, answers }
    else await leaveScreen()
  }

  async function leaveScreen(): Promise<void> {
    showToast({ message: t('account.signIn.done') })
    // Completing the onboarding replaces the whole stack with the tabs.
    if (!preferences.state.getState().hasCompletedOnboarding) {
      await runWrite(() => preferences.updateValue({ hasCompletedOnboarding: true }))
    } else if (navigation.isFocused()) {
      navigation.goBack()
    }
  }

  function cancelSignIn(): void {
    if (attemptRef.current) account.cancelSignIn(attemptRef.current.signIn)
  }

  return { question, startSignIn, answerQuestion, cancelSignIn }
}
