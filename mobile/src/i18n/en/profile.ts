export const profile = {
  source: { quick: 'From quick setup', recorded: 'Recorded', manual: 'Entered manually' },
  falsettoTo: 'falsetto to {{note}}',
  setAgain: 'Set again',
  noRange: 'No range yet',
  account: 'Account',
  display: 'Display',
  yourData: 'Your data',
  about: 'About',
  noteNames: 'Note names',
  noteNaming: { scientific: 'Scientific (C4)', karaoke: 'Karaoke (mid2C)' },
  language: 'Language',
  phoneLanguage: 'Same as the phone',
  export: 'Export',
  exportFormats: 'JSON or CSV',
  import: 'Import',
  terms: 'Terms',
  privacy: 'Privacy policy',
  linkFailed: "Couldn't open the page.",
  diagnostics: {
    title: 'Diagnostics',
    share: 'Share the log',
    shareFailed: "Couldn't share the log.",
    emptyTitle: 'Nothing to report',
    explanation:
      'Problems are noted here, on this phone only. The log holds no address, memo or sign-in details.',
    quarantined_one:
      "{{count}} saved item couldn't be read and was set aside. The rest of your data is intact.",
    quarantined_other:
      "{{count}} saved items couldn't be read and were set aside. The rest of your data is intact."
  }
} as const
