import { SIGN_IN_CODE_LIFETIME_MINUTES, type Language } from '@keyhako/core'

interface CodeMessages {
  mailSubject: string
  mailText: string
  smsText: string
}

export function formatCodeMessages(code: string, language: Language): CodeMessages {
  switch (language) {
    case 'en':
      return {
        mailSubject: `${code} is your Keyhako sign-in code`,
        mailText: [
          `Your Keyhako sign-in code is ${code}`,
          `Enter it within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once. Don't share it with anyone.`,
          "If you didn't ask for a code, you can ignore this e-mail."
        ].join('\n\n'),
        smsText: `Your Keyhako sign-in code is ${code}. It expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`
      }
    case 'ja':
      return {
        mailSubject: `Keyhakoの認証コード: ${code}`,
        mailText: [
          `Keyhakoの認証コード: ${code}`,
          `${SIGN_IN_CODE_LIFETIME_MINUTES}分以内に入力してください。使えるのは1回だけです。他の人には教えないでください。`,
          'お心当たりがない場合は、このメールを破棄してください。'
        ].join('\n\n'),
        smsText: `Keyhakoの認証コード: ${code}（${SIGN_IN_CODE_LIFETIME_MINUTES}分間有効）`
      }
  }
}
