export const common = {
  appName: 'Keyhako',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  done: 'Done',
  add: 'Add',
  edit: 'Edit',
  delete: 'Delete',
  undo: 'Undo',
  undoSkipped: 'Whatever has changed since was kept.',
  tryAgain: 'Try again',
  clearSearch: 'Clear search',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  tooLong: 'Keep it to {{limit}} characters.',
  saveFailed: "Couldn't save. Free some space on your phone and try again.",
  soundFailed: "Couldn't play the note.",
  unnamedSong: 'Unnamed song',
  missingSong: 'Song not downloaded yet',
  tabs: {
    Log: 'Log',
    History: 'History',
    MyList: 'My List',
    Discover: 'Discover',
    Profile: 'Profile'
  },
  discard: {
    title: 'Leave without saving?',
    message: 'What you entered here will be lost.',
    confirm: 'Discard',
    cancel: 'Keep editing'
  },
  search: {
    placeholder: 'Title or artist',
    noResults: 'No songs found',
    noResultsHint: 'Try fewer words, or add it as a custom song.',
    addCustomSong: 'Add custom song'
  },
  catalog: {
    loading: 'Getting the song catalogue…',
    missing: "The song catalogue hasn't downloaded yet. It will as soon as you're online."
  },
  lists: {
    addedToMyList: 'Added to My List',
    alreadyInMyList: 'Already in My List',
    updateKey: 'Update key to {{key}}',
    keyUpdated: 'Key updated',
    addedToSetlist_one: "Added to today's setlist",
    addedToSetlist_other: "Added {{count}} songs to today's setlist",
    alreadyInSetlist: "Already in today's setlist"
  },
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    previousYear: 'Previous year',
    nextYear: 'Next year',
    hour: 'Hour',
    minute: 'Minute'
  },
  failure: {
    crashTitle: 'Something went wrong',
    crashMessage: 'Everything you saved is safe. The details are in Profile, under Diagnostics.',
    storageTitle: "Couldn't open your data",
    storageMessage: 'Nothing has been changed. Free some space on your phone and try again.',
    newerFormatTitle: 'Update Keyhako',
    newerFormatMessage:
      'Your data was saved by a newer version. It is untouched, and will open once you update the app.'
  },
  dateFormats: {
    dayMonth: 'd MMM',
    dayMonthYear: 'd MMM yyyy',
    weekdayDate: 'EEE d MMM yyyy',
    month: 'MMM',
    monthYear: 'MMMM yyyy',
    weekday: 'EEEEEE',
    dayMonthTime: 'd MMM, HH:mm'
  }
} as const
