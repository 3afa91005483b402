export const premium = {
  title: 'Keyhako Premium',
  staysFree: 'Keys, history, lists and sync stay free.',
  reachedLimit: {
    aiRefreshesPerDay: "You've used today's {{limit}} free AI refreshes.",
    autoPicksPerSession: "You've used this session's {{limit}} free auto picks.",
    moodTags: 'The free plan has room for {{limit}} mood tags.'
  },
  limits: {
    free: 'Free',
    premium: 'Premium',
    aiRefreshesPerDay: 'AI refreshes a day',
    autoPicksPerSession: 'Auto picks a session',
    moodTags: 'Mood tags',
    unlimited: 'No limit',
    rowLabel: '{{name}}. Free: {{free}}. Premium: {{premium}}.'
  },
  plans: {
    label: 'Plans',
    loading: 'Getting prices from the store…',
    unavailable: "Couldn't get prices from the store. Check your connection.",
    monthly: 'Monthly',
    yearly: 'Yearly'
  },
  price: { monthly: '{{price}} a month', yearly: '{{price}} a year' },
  trial: {
    day_one: '{{count}} day free',
    day_other: '{{count}} days free',
    week_one: '{{count}} week free',
    week_other: '{{count}} weeks free',
    month_one: '{{count}} month free',
    month_other: '{{count}} months free',
    year_one: '{{count}} year free',
    year_other: '{{count}} years free'
  },
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  priceAfterTrial: '{{trial}}, then {{price}}',
  renewal: "{{price}}. Renews until you cancel in your store's subscription settings.",
  restore: 'Restore purchases',
  terms: 'Terms',
  privacy: 'Privacy',
  outcome: {
    cancelled: "Purchase cancelled. You haven't been charged.",
    purchaseFailed:
      "The purchase didn't finish. Try again, or tap Restore purchases if you were charged.",
    nothingToRestore: 'This store account has no subscription to restore.',
    restoreFailed: "Couldn't restore. Check your connection and try again."
  },
  pending: 'Your purchase is waiting for approval or payment. Premium starts once it goes through.',
  problem: {
    refused: "The store didn't confirm your subscription. It may have been refunded or have ended.",
    ownedByAnotherAccount:
      'Your store subscription belongs to another Keyhako account. Sign in to that one to use it.',
    ownerSignedOut:
      'Your store subscription belongs to a Keyhako account. Sign in, or tap Restore purchases.'
  },
  status: {
    active: 'You have Premium',
    until: 'Active until {{date}}',
    manageIn: {
      apple: 'It renews until you cancel it in the App Store.',
      google: 'It renews until you cancel it in Google Play.',
      unknown: 'To change or cancel it, use the store account that bought it.'
    },
    manage: 'Manage subscription'
  },
  row: {
    label: 'Premium',
    free: 'Free plan',
    active: 'Active',
    until: 'Until {{date}}',
    pending: 'Purchase pending',
    problem: 'Needs attention'
  }
} as const
