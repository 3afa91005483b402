export const range = {
  onboarding: {
    headline: 'Every song,\nin your key.',
    introduction:
      'Tell us your range once. We work out how far to move each song, and remember what worked.',
    skip: 'Skip',
    haveAccount: 'I have an account'
  },
  setup: {
    title: 'Set your range',
    quick: 'Quick setup',
    record: 'Record',
    manual: 'Enter manually'
  },
  yourRange: 'Your range',
  saved: 'Range saved',
  saveRange: 'Save range',
  lowestNote: 'Lowest note',
  highestNote: 'Highest note',
  problem: {
    reversed: 'Your lowest note must be below your highest, by at least 5 semitones.',
    tooNarrow: 'Your lowest and highest notes must be at least 5 semitones apart.',
    falsettoNotHigher: 'Your falsetto top must be above your highest note.'
  },
  manual: {
    title: 'Manual range',
    instruction:
      'Choose the lowest and highest notes you can sing comfortably in your chest voice.',
    falsetto: 'Falsetto top (optional)'
  },
  quick: {
    instruction: 'Tick the songs you can sing in the original key.',
    search_one: 'Search {{count}} song',
    search_other: 'Search {{count}} songs',
    soFar: 'Your range so far',
    done: 'Done · {{ticked}} ticked',
    tooFew: 'To work out your range, tick at least {{minimum}} songs.',
    noResultsHint:
      'Quick setup lists only songs whose range is well known. Try an artist you like.',
    offlineTitle: 'Quick setup needs the song list',
    basedOn:
      'Worked out from the {{ticked}} songs you ticked. You can change it any time in Profile.',
    lowOutliers: 'Left out, because the low note is far below your other songs: {{titles}}',
    highOutliers: 'Left out, because the top note is far above your other songs: {{titles}}',
    goBack: 'Go back'
  }
} as const
