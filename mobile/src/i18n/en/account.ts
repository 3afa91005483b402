export const account = {
  guestStatus: {
    signedOut: 'Back up and sync',
    sessionLost: 'You were signed out',
    accountDeleted: 'Account deleted'
  },
  notices: {
    sessionLost: 'You were signed out. Your songs are still on this phone.',
    accountDeleted: "Your account was deleted. You can erase this phone's data in Profile."
  },
  signIn: {
    title: 'Sign in',
    introduction: 'Back up your range, history and lists, and have them on every phone you use.',
    sessionLost: 'You were signed out. Your songs are still here. Sign in to sync them again.',
    dismiss: 'Dismiss',
    email: {
      tab: 'E-mail',
      label: 'E-mail address',
      placeholder: 'you@example.com',
      invalid: 'Enter an e-mail address, like you@example.com.',
      change: 'Use another address'
    },
    phone: {
      tab: 'Phone',
      label: 'Phone number',
      placeholder: '+81 90 1234 5678',
      invalid: 'Start with + and the country code, like +81 90 1234 5678.',
      change: 'Use another number'
    },
    noPassword: 'No password: we send you a code. Your first sign-in creates your account.',
    sendCode: 'Send code',
    sending: 'Sending the code',
    haveCode: 'I already have a code',
    cancel: 'Cancel sign-in',
    done: 'Signed in'
  },
  code: {
    title: 'Enter your code',
    sentTo: 'We sent a {{length}}-digit code to {{address}}. It works for {{minutes}} minutes.',
    label: 'Code',
    incomplete: 'Enter the {{length}} digits of your code.',
    checking: 'Checking the code',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{seconds}} s',
    resent: 'New code sent'
  },
  errors: {
    offline: "Couldn't reach the server. Check your connection and try again.",
    invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
    delivery_failed: "Couldn't send the code. Check what you typed, or try again later.",
    phone_sign_in_unavailable: "Codes can't be sent by text message. Use your e-mail address.",
    retryInMinutes_one: 'Too many tries. Try again in {{count}} minute.',
    retryInMinutes_other: 'Too many tries. Try again in {{count}} minutes.',
    retryInHours: 'Too many tries. Try again in {{hours}} hours.',
    server: 'The server had a problem. Try again later.'
  },
  range: {
    title: 'Which range is right?',
    phone: 'On this phone',
    account: 'In your account',
    keepPhone: "Keep this phone's range",
    keepAccount: "Keep the account's range"
  },
  otherAccountRows: {
    title: "This phone has another account's songs",
    namedOwner:
      'The range, history and lists here belong to {{ownerAddress}}. Copy them to {{address}}, or remove them from this phone?',
    earlierOwner:
      'The range, history and lists here belong to an earlier account, and this may be their only copy. Copy them to {{address}}, or remove them from this phone?',
    copy: 'Copy to this account',
    remove: 'Remove from this phone',
    unsynced_one: '{{count}} change was never synced. Removing it loses it for good.',
    unsynced_other: '{{count}} changes were never synced. Removing them loses them for good.'
  },
  signedInAs: 'Signed in as',
  summary: {
    synced: 'Synced',
    syncing: 'Syncing…',
    pending: '{{pendingCount}} pending',
    refused: '{{refusedCount}} not accepted',
    notSynced: 'Waiting to sync'
  },
  sync: {
    now: 'Sync now',
    lastSynced: 'Last synced {{time}}',
    never: 'First sync on this phone',
    explanation:
      'Everything is saved on this phone first, and syncs by itself when you are online.',
    uploadProgress: 'Upload progress',
    progress: {
      pull: 'Downloaded {{rowCount}} items so far. You can keep using the app.',
      push: 'Uploaded {{rowCount}} items so far. You can keep using the app.'
    },
    failures: {
      offline:
        "Can't reach the server. Your songs are safe here, and sync when you're back online.",
      server: 'The server had a problem. Your songs are safe here, and sync will try again.',
      storage: "Couldn't save to this phone. Free some space, and sync will try again."
    }
  },
  refused: {
    title: 'Not accepted by the server',
    explanation: 'These are only on this phone. Edit one and it is sent again.',
    yourRange: 'Your range',
    deletedRow: 'Deleted item',
    tables: {
      performances: 'History, {{date}}',
      customSongs: 'Custom song',
      moodTags: 'Mood',
      listEntries: 'My List',
      setlistItems: 'Setlist',
      profile: 'Profile'
    },
    codes: {
      text_too_long: 'Its text is too long.',
      invalid_text: "Its text has a character that can't be stored.",
      invalid_date: "Its date isn't valid.",
      invalid_row: "One of its values isn't valid."
    }
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out before syncing?',
    warning_one:
      "{{count}} change hasn't reached your account. It stays on this phone, and syncs when you sign in again.",
    warning_other:
      "{{count}} changes haven't reached your account. They stay on this phone, and sync when you sign in again.",
    confirm: 'Sign out anyway',
    done: 'Signed out. Your songs stay on this phone.'
  },
  deletion: {
    account: {
      label: 'Delete account',
      title: 'Delete your account?',
      message:
        "Your range, history and lists are deleted from the server and from this phone. This can't be undone.",
      confirm: 'Delete everything',
      done: 'Account deleted'
    },
    phone: {
      label: "Erase this phone's data",
      title: "Erase this phone's data?",
      message:
        "Your range, history and lists are erased from this phone. Anything not synced to an account or exported can't be brought back.",
      confirm: 'Erase everything',
      done: 'Data erased'
    },
    subscriptionNotice:
      'A Premium subscription continues until you cancel it in the App Store or Google Play.',
    errors: {
      failed: "Couldn't reach the server, so nothing was deleted. Try again when you're online.",
      unconfirmed:
        "The server didn't confirm the deletion, so nothing was erased from this phone. Try again when you're online.",
      signedOut: 'You were signed out, so nothing was deleted. Sign in and try again.',
      storage: "Couldn't erase everything from this phone. Try again."
    }
  }
} as const
