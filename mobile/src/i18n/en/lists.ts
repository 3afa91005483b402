export const lists = {
  segments: { entries: 'To sing · {{total}}', setlist: "Today's setlist · {{total}}" },
  logSong: 'Log this song',
  addToSetlist: "Add to today's setlist",
  inSetlist: 'In setlist',
  entries: {
    addSongs: 'Add songs',
    emptyTitle: 'What will you sing next?',
    emptyMessage: 'Keep the songs you want to sing or practise here, each with its key.',
    practice: 'Practice',
    practiceSong: 'Practice: {{title}}',
    plannedKey: 'Planned key',
    note: 'Note',
    notePlaceholder: 'Learn verse two',
    addToSetlist: 'Add to setlist',
    deleted: 'Deleted from My List',
    saved: 'Saved'
  },
  selection: {
    start: 'Select',
    selectAll: 'Select all',
    deselectAll: 'Deselect all',
    selected: '{{total}} selected'
  },
  add: {
    title: 'Add to My List',
    listed: 'In My List',
    sungBefore: "Songs you've sung",
    emptyTitle: 'Find songs to sing',
    emptyMessage: 'Search by title or artist, and tap as many as you like.'
  },
  move: {
    handle: 'Move {{title}}',
    position: 'Number {{position}} of {{total}}',
    up: 'Move up',
    down: 'Move down',
    top: 'To the top',
    bottom: 'To the end'
  },
  setlist: {
    emptyTitle: 'Nothing planned for today',
    emptyMessage: 'Choose songs from My List, or let Auto pick decide.',
    chooseSongs: 'Choose from My List',
    markSung: 'Sung: {{title}}',
    sung: 'Sung',
    sungWithScore: 'Sung · {{score}}',
    todaysKey: "Today's key",
    remove: 'Remove',
    removed: "Removed from today's setlist",
    clear: 'Clear',
    cleared: "Today's setlist cleared"
  },
  carryOver: {
    title_one: '{{count}} song left unsung on {{date}}',
    title_other: '{{count}} songs left unsung on {{date}}',
    titleSeparator: ', ',
    accept: 'Carry over',
    decline: 'No thanks',
    declined: 'Not carried over'
  },
  share: {
    action: 'Share setlist',
    heading: 'Setlist for {{date}}',
    songWithArtist: '{{title}} / {{artist}}',
    songWithKey: '{{song}} (key {{key}})',
    failed: "Couldn't share the setlist."
  },
  pick: {
    title: 'Auto pick',
    picksLeft: '{{remaining}} of {{limit}} picks left',
    sing: 'Sing',
    another: 'Another',
    addToSetlist: 'Add to setlist',
    reason: {
      practice: 'You marked it for practice, and last sang it {{timeSince}}.',
      highRating: 'You gave it {{rating}} stars, and last sang it {{timeSince}}.',
      listed: "It's in My List, and you last sang it {{timeSince}}.",
      sungBefore: "It's from your history. You last sang it {{timeSince}}.",
      practiceUnsung: "You marked it for practice, and haven't logged it yet.",
      listedUnsung: "It's in My List, and you haven't logged it yet."
    },
    refusal: {
      noSongs: 'Add songs to My List first',
      allSung: "You've sung all your songs today",
      noOtherSong: "That's the only song left to sing"
    }
  }
} as const
