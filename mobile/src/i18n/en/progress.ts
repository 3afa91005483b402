export const progress = {
  title: 'Progress',
  titleWithOffer: 'Progress. Your range may have changed',
  emptyTitle: 'Nothing to show yet',
  emptyMessage: 'Log what you sing, with its score, and watch it climb here.',
  totals: {
    performanceCount_one: 'time sung',
    performanceCount_other: 'times sung',
    songCount_one: 'song',
    songCount_other: 'songs',
    signatureSongCount_one: 'signature',
    signatureSongCount_other: 'signature'
  },
  chart: {
    summary:
      'From {{first}} ({{firstLabel}}) to {{last}} ({{lastLabel}}). The highest is {{best}}.',
    singleSummary: '{{first}} ({{firstLabel}})'
  },
  monthly: {
    title: 'Average score by month',
    noMachine: 'No machine',
    noScores: "Add the machine's score when you log a song to see it over time.",
    oneMonth: 'The chart starts with your second month of scores.'
  },
  staleSongs: 'Signature songs not sung for a while',
  offer: {
    widen: {
      high: 'Your top note looks higher now',
      falsettoHigh: 'Your falsetto looks higher now',
      low: 'Your lowest note looks lower now',
      evidence: '{{songCount}} songs you rated 4 or 5 stars reached {{note}}.',
      band: 'Sung well'
    },
    narrow: {
      high: 'Your top note may be a strain',
      falsettoHigh: 'Your falsetto top may be a strain',
      low: 'Your lowest note may be a strain',
      evidence:
        '{{songCount}} songs you rated 1 or 2 stars reached {{note}}. Your well-rated songs stop short of it.',
      band: 'Hard going'
    },
    raise: 'Raise to {{note}}',
    lower: 'Lower to {{note}}',
    keep: 'Keep {{note}}'
  },
  song: {
    bestKey: 'Your best key: {{key}}',
    keys: 'How each key went',
    times_one: 'once',
    times_other: '{{count}} times',
    keyResult: 'Key {{key}}: {{rating}} stars on average, rated {{times}}',
    scores: 'Your scores',
    scoresOnMachine: 'Your scores on {{machine}}'
  }
} as const
