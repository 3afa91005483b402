export const discover = {
  segments: { popular: 'Popular 30', fits: 'Fits you', ai: 'AI picks' },
  offline: 'Offline – last updated {{date}}',
  addToMyList: 'Add to My List',
  addToMyListLabel: 'Add to My List: {{title}}',
  inMyList: 'In My List',
  inMyListLabel: 'In My List: {{title}}',
  fit: {
    fits: 'Fits',
    fitsWithFalsetto: 'Fits with falsetto',
    atOctave: { fits: 'Fits {{octave}}', fitsWithFalsetto: 'Fits {{octave}}, with falsetto' },
    tooLow_one: '{{count}} semitone too low',
    tooLow_other: '{{count}} semitones too low',
    tooHigh_one: '{{count}} semitone too high',
    tooHigh_other: '{{count}} semitones too high',
    songFalsetto_one: 'Falsetto part {{count}} semitone too high',
    songFalsetto_other: 'Falsetto part {{count}} semitones too high'
  },
  popular: {
    period: 'Most sung at karaoke · {{month}}',
    loading: 'Getting the Popular 30…',
    offlineTitle: "Couldn't get the Popular 30",
    offlineMessage: "Once it has loaded, it stays on your phone for when there's no signal.",
    emptyTitle: 'No ranking yet',
    emptyMessage: 'It will appear here once it is published. Until then, try Fits you.'
  },
  fits: {
    description: "Songs you haven't sung yet, best known first",
    originalKeyOnly: 'Original key',
    genre: 'Genre',
    allGenres: 'All genres',
    artist: 'Artist',
    allArtists: 'All artists',
    filterLabel: '{{name}}: {{value}}',
    searchArtists: 'Search artists',
    noArtists: 'No artists found. Try another spelling.',
    noRangeTitle: 'Which songs fit your voice?',
    noRangeMessage: 'Set your range to find out.',
    noMatchesTitle: 'No new songs fit these filters',
    clearFilters: 'Clear filters',
    emptyTitle: 'No new songs fit your range',
    emptyMessage: 'Most songs span more than an octave. If you can go wider, set your range again.'
  },
  genres: { japanese: 'Japanese', western: 'Western', 'k-pop': 'K-pop' },
  ai: {
    basis_one: 'From the song you have logged',
    basis_other: 'From your {{count}} best performances',
    noBasis: 'Log songs for closer picks',
    refresh: 'Refresh · {{remaining}} left',
    loading: 'Choosing songs for you…',
    emptyTitle: 'Find your next song',
    emptyMessage: 'AI suggests songs from what you sing well, each with a reason and a key.',
    guestMessage:
      'AI suggests songs from what you sing well. Sign in for {{limit}} free refreshes a day.',
    signIn: 'Sign in',
    getPicks: 'Get AI picks',
    open: 'Open',
    openLabel: 'Open {{title}}',
    unknownSong: 'Not in our catalogue',
    failure: {
      offline: "You're offline. AI picks need a connection.",
      unavailable: 'Suggestions unavailable, try later',
      quotaSpent: "You've used all of today's refreshes. Try again after midnight.",
      rateLimited: 'Too many refreshes. Try again after {{time}}.',
      purchaseUnconfirmed:
        "We're still confirming your Premium purchase. Try again in a few minutes."
    },
    consent: {
      title: 'Share songs with AI?',
      sent: 'Each refresh sends our AI provider your vocal range, your language, and the title, artist, rating and mood tags of up to {{limit}} songs you logged.',
      notSent: 'It never gets your memos, scores or sign-in details.',
      withdrawal: 'You can stop sharing at any time, at the bottom of AI picks.',
      agree: 'Agree and continue',
      decline: 'Not now',
      withdraw: 'Stop sharing with AI',
      withdrawn: 'Nothing more will be sent unless you agree again'
    }
  }
} as const
