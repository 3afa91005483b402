import {
  FREE_LIMITS,
  MAX_SUGGESTION_PERFORMANCES,
  PREMIUM_LIMITS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES
} from '@keyhako/core'
import type { DeletionTexts, PageText, PageTexts, Section } from './page-texts'

const cancellation: Section = {
  heading: 'Cancelling Premium',
  paragraphs: [
    'On iPhone, open Settings, tap your name, then Subscriptions. On Android, open Google Play, tap your profile picture, then Payments & subscriptions.',
    'Cancel at least 24 hours before the period or trial ends to avoid the next charge. Refunds follow the rules of the store where you paid.'
  ]
}

const terms: PageText = {
  title: 'Terms of Use',
  summary:
    'These terms are between you and the operator of Keyhako (“we”). By using Keyhako you agree to them.',
  sections: [
    {
      heading: 'What Keyhako does',
      paragraphs: [
        'Keyhako estimates your vocal range, suggests keys and songs, and keeps a log of what you sing.',
        'Keys, song ranges and AI suggestions are estimates and can be wrong. They are not medical advice. Stop singing if it hurts.'
      ]
    },
    {
      heading: 'Your account and your data',
      paragraphs: [
        'You can use Keyhako as a guest. A guest’s data is only on the phone, so we cannot bring it back if the phone or the app is lost. If you sign in, keep your sign-in codes to yourself.',
        'What you enter stays yours. You allow us to store and process it only to run Keyhako, as the Privacy Policy describes. You can export it or delete your account at any time.'
      ]
    },
    {
      heading: 'Free and Premium',
      paragraphs: [
        `The free plan has ${FREE_LIMITS.aiRefreshesPerDay} AI refreshes a day, ${FREE_LIMITS.autoPicksPerSession} auto picks a session and ${FREE_LIMITS.moodTags} mood tags. Premium has ${PREMIUM_LIMITS.aiRefreshesPerDay} AI refreshes a day, and unlimited auto picks and mood tags. Everything else is free. AI suggestions need an account and a connection.`,
        'Premium is a monthly or yearly subscription, charged by the App Store or Google Play at the price shown before you buy. It renews automatically until you cancel. A free trial, where offered, becomes a paid subscription when it ends.',
        'A subscription belongs to one Keyhako account. Deleting the app or your account does not cancel it. If you cancel, Premium lasts to the end of the paid period, and you keep everything you saved.'
      ]
    },
    cancellation,
    {
      heading: 'Fair use',
      paragraphs: [
        'Don’t use someone else’s account, get around the limits, disrupt the service or use it to break the law. We may close an account that does.'
      ]
    },
    {
      heading: 'Availability and responsibility',
      paragraphs: [
        'We cannot promise that Keyhako is always available or free of errors. Nothing in these terms limits your rights as a consumer, or any liability that the law does not allow to be limited.',
        'Apple and Google are not parties to these terms. The terms of the store you got the app from also apply.'
      ]
    },
    {
      heading: 'Changes',
      paragraphs: [
        'We may change Keyhako and these terms. This page always shows the current terms. If you don’t agree with a change, you can cancel Premium and delete your account.'
      ]
    }
  ]
}

const privacy: PageText = {
  title: 'Privacy Policy',
  summary:
    'Your voice never leaves your phone. Keyhako has no ads, analytics or tracking, and we don’t sell your data.',
  sections: [
    {
      heading: 'The microphone',
      paragraphs: [
        'Keyhako listens only while you measure your voice. The sound is analysed on your phone and is never saved or sent. Only the notes it finds are kept.'
      ]
    },
    {
      heading: 'As a guest',
      paragraphs: [
        'Your range, log and lists stay on your phone, and in any backup your phone makes of its apps. The app downloads the song catalogue and the Popular 30 from our server, and sends it none of your data.'
      ]
    },
    {
      heading: 'When you sign in',
      paragraphs: [
        'We store the e-mail address or phone number you sign in with, when your account was created, and when each signed-in phone was last active. We use the address only to identify your account and send you codes, through our mail or text message provider.',
        'To back up your data and sync your phones, we store your vocal range and how you set it; the songs you log, with their key, score, rating, machine, memo, tags and date; your custom songs and mood tags; My List; and your setlists.'
      ]
    },
    {
      heading: 'AI suggestions',
      paragraphs: [
        `Nothing goes to an AI model until you agree in the app. After that, each refresh sends our AI provider your vocal range, your app language, the title, artist, rating and mood tags of up to ${MAX_SUGGESTION_PERFORMANCES} songs you logged, and catalogue songs to choose from. The provider handles them under its own terms. It never gets your address, account ID, memos or scores.`,
        'Our server also receives your time zone, to count your daily refreshes, and which songs are in your History and My List, to leave them out. From a refresh it keeps only that day’s count. You can withdraw your consent in the app at any time.'
      ]
    },
    {
      heading: 'Premium',
      paragraphs: [
        'You pay Apple or Google, and we never see your payment details. When you are signed in, the app sends us the store’s receipt. We keep the store’s name, the subscription’s ID and its expiry date, and regularly ask the store whether it was renewed or refunded.'
      ]
    },
    {
      heading: 'Logs and security',
      paragraphs: [
        'To find faults and abuse, our server logs the IP address, time, URL and result of each request, including guests’ requests. These pages set no cookies.',
        'Sign-in codes and tokens are stored only in hashed form. To stop guessing, we count attempts under a hash of your address and of your IP address, for about a day at most.'
      ]
    },
    {
      heading: 'Keeping, exporting and deleting',
      paragraphs: [
        'We keep your data until you delete it. When you delete an entry, its text is erased. Its song ID, numbers and dates stay until you delete your account, so that the deletion reaches your other phones.',
        'You can edit your data in the app and export it from Profile. Deleting your account, in Profile or on this site, removes it and all its data from our database at once. Server logs and database backups made earlier remain until they are replaced.'
      ]
    }
  ]
}

const deleteAccount: PageText = {
  title: 'Delete your account',
  summary: 'You can delete your Keyhako account here, without the app. It can’t be undone.',
  sections: [
    {
      heading: 'What is deleted',
      paragraphs: [
        'Your address, vocal range, song log, memos, custom songs, mood tags, My List, setlists and our record of your subscription are removed from our database at once. To keep a copy, first export your data from Profile in the app.'
      ]
    },
    {
      heading: 'What remains',
      paragraphs: [
        'Your phones are signed out, but keep their own copy until you remove the app. Server logs and database backups made earlier remain until they are replaced.'
      ]
    },
    cancellation
  ]
}

const deletion: DeletionTexts = {
  subscriptionNotice:
    'Have Premium? Your subscription goes on, and you will still be charged, until you cancel it in the App Store or Google Play.',
  addressHeading: 'Step 1 of 2: get a code',
  emailLabel: 'E-mail address',
  emailOrPhoneLabel: 'E-mail address or phone number',
  sendCode: 'Send me a code',
  codeHeading: 'Step 2 of 2: confirm',
  formatCodeSent: (address) =>
    `We sent a sign-in code to ${address}. Enter it here within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
  codeLabel: `${SIGN_IN_CODE_LENGTH}-digit code`,
  confirmation: 'I understand that my data can’t be recovered.',
  deleteAccount: 'Delete my account',
  restart: 'Start again',
  deletedHeading: 'Your account is deleted',
  formatDeleted: (address) => `We removed the account for ${address} and all its data.`,
  notFoundHeading: 'No account found',
  formatNotFound: (address) =>
    `There is no Keyhako account for ${address}. If you signed in with another address, try that one.`,
  formatRateLimited: (minutes) => `Too many tries. Try again in ${minutes} min.`,
  errors: {
    invalidEmail: 'Enter an e-mail address, like name@example.com.',
    invalidEmailOrPhone:
      'Enter an e-mail address, or a phone number that starts with + and its country code.',
    invalidCode: 'That code is wrong or has expired. Check it, or start again to get a new one.',
    unavailable: 'Something went wrong on our side. Please start again in a few minutes.'
  }
}

export const ENGLISH_TEXTS: PageTexts = {
  languageName: 'English',
  operatorHeading: 'Operator and contact',
  pages: { terms, privacy, deleteAccount },
  deletion
}
