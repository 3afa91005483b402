export const log = {
  title: 'Log a song',
  nextInSetlist: "Next in today's setlist",
  singAgain: 'Sing it again',
  sungOnce: 'sung once',
  sungTwice: 'sung twice',
  sungTimes: 'sung {{times}} times',
  emptyTitle: 'What did you sing?',
  emptyMessage:
    'Search by title or artist to see your key and log it. Songs you have sung appear here for next time.',
  rangeMissing: 'Set your range to get a key for every song.',
  setRange: 'Set range',
  form: {
    title: 'Log song',
    editTitle: 'Edit performance',
    now: 'Now',
    dateLabel: 'Date: {{date}}',
    dateTitle: 'When did you sing it?',
    rating: 'How did it go?',
    ratingRequired: 'Tap a star to rate it.',
    score: 'Machine score',
    optional: 'Optional',
    scoreProblem: {
      notANumber: 'Type the score as a number, such as 88.5.',
      outOfRange: 'A score runs from 0 to 100.',
      tooManyDecimals: 'A score has at most three decimals.'
    },
    machine: 'Machine',
    machineLabel: 'Machine: {{machine}}',
    noMachine: 'None',
    otherMachine: 'Another machine',
    mood: 'Mood',
    newTag: 'New',
    newTagLabel: 'New mood',
    newTagPlaceholder: 'upbeat, melancholy…',
    tooManyTags: 'A song can have at most {{limit}} moods.',
    memo: 'Memo',
    memoPlaceholder: 'Anything to remember next time',
    saved: 'Saved',
    savedNewBest: 'Saved. A new best for {{title}}',
    deleted: 'Performance deleted',
    delete: 'Delete performance'
  }
} as const
