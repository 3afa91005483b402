export const history = {
  segments: { all: 'All', signature: 'Signature songs' },
  search: 'Search history',
  closeSearch: 'Close search',
  searchPlaceholder: 'Title, artist or memo',
  sortTitle: 'Sort by',
  sortLabel: 'Sort by: {{order}}',
  orders: { date: 'Date', score: 'Score', rating: 'Rating' },
  today: 'Today',
  addToMyList: 'My List',
  addToMyListLabel: 'Add {{title}} to My List',
  empty: {
    title: 'No songs yet. Log your first song',
    action: 'Log a song'
  },
  noMatches: {
    title: 'Nothing matches',
    message: 'Try other words or another mood.',
    action: 'Show everything'
  },
  signature: {
    best: 'Best',
    emptyTitle: 'No signature songs yet',
    emptyMessage: 'Give a performance five stars, and its song will be kept here.'
  },
  moods: {
    title: 'Mood lists',
    tagLabel_one: '{{name}}, {{count}} song',
    tagLabel_other: '{{name}}, {{count}} songs',
    emptyTitle: 'No moods yet',
    emptyMessage: 'Add a mood such as upbeat when you log a song, and its list will appear here.',
    noSongs: 'No song has this mood. Choose it when you log or edit a performance.',
    showAll: 'Show all {{total}} moods',
    choose: 'Tap a mood to see its songs.',
    rename: 'Rename',
    renameTitle: 'Rename mood',
    name: 'Name',
    nameRequired: 'Type a name.',
    merge: 'Merge',
    mergeNotice: 'You already have “{{name}}”. The two moods will become one.',
    renamed: 'Renamed to “{{name}}”',
    merged: 'Merged into “{{name}}”',
    deleted: 'Mood “{{name}}” deleted'
  }
} as const
