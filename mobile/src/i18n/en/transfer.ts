export const transfer = {
  count: '{{value, number}}',
  tables: {
    performances: 'History',
    listEntries: 'My List',
    setlistItems: 'Setlist songs',
    customSongs: 'Custom songs',
    moodTags: 'Moods',
    profile: 'Vocal range'
  },
  export: {
    title: 'Export',
    format: 'Format',
    formats: { json: 'Everything (JSON)', csv: 'History for spreadsheets (CSV)' },
    descriptions: {
      json: 'A full backup. Import it on any phone to get it all back.',
      csv: 'One row for each performance. Opens in Excel, Numbers and Google Sheets.'
    },
    contents: 'In the file',
    missingSongs:
      "Some of your songs haven't downloaded yet, so the file would show codes in place of their titles. Go online first.",
    save: 'Save file',
    saved: 'File saved',
    saveFailed: "Couldn't save the file. Try another folder, or free some space.",
    nothing: 'Nothing to export yet. Log a song first.'
  },
  start: {
    title: 'Import',
    segments: { file: 'From a file', paste: 'Paste rows' },
    heading: 'Bring your history',
    explanation:
      "A spreadsheet saved as CSV or TSV, or a Keyhako export, up to {{megabytes}} MB. You'll see a preview before anything is saved.",
    chooseFile: 'Choose a file',
    pasteLabel: 'Rows to import',
    pastePlaceholder: 'Title, Artist, Key, Score, Date',
    pasteHint:
      'Copy cells from a spreadsheet, or lines from your notes, one song a line. Only the title is needed.',
    pastedName: 'Pasted rows',
    preview: 'Preview',
    lastImport: 'Last import'
  },
  failures: {
    tooLarge:
      "That's too much for one import. Split it into files of up to {{megabytes}} MB and {{lines, number}} lines.",
    empty: "There's nothing in it to import.",
    unknownEncoding: "The text in this file can't be read. Save it as “CSV UTF-8” and try again.",
    zip: 'This is a workbook or a compressed file. Open it and save the sheet as CSV.',
    xls: 'This is an Excel workbook. Open it and save the sheet as CSV.',
    pdf: 'This is a PDF. Copy its rows and paste them instead.',
    image: 'This is a picture. Copy the text from it and paste that instead.',
    html: 'This is a web page or XML. Copy its rows and paste them instead.',
    foreignJson: "This JSON isn't a Keyhako export. From another app, export as CSV.",
    damagedJson: 'This JSON is damaged or incomplete. Export it again.',
    newerVersion: 'This file is from a newer version of Keyhako. Update the app to import it.',
    unreadableFile: "Couldn't open the file. If it's in cloud storage, download it first."
  },
  stages: {
    reading: 'Reading rows…',
    matching: 'Matching songs…',
    saving: 'Saving…',
    undoing: 'Undoing the import…'
  },
  preview: {
    segments: {
      overview: 'Overview',
      songs: 'Songs · {{value, number}}',
      problems: 'Problems · {{value, number}}'
    },
    startOver: 'Start over',
    failed: "Couldn't read these rows",
    additions: 'Will be added',
    nothingNew: 'Nothing new to add.',
    destinations:
      'Rows with a date, score, rating or mood go to History. The others go to My List.',
    matches: 'Found in the catalogue: {{matchedCount, number}} of {{songCount, number}} songs.',
    duplicates_one: '{{count}} row is already here, and will be skipped.',
    duplicates_other: '{{count, number}} rows are already here, and will be skipped.',
    skippedLines_one: '{{count}} line holds no song, such as a heading or a total.',
    skippedLines_other: '{{count, number}} lines hold no song, such as headings or totals.',
    problems_one: '{{count}} problem. Its row will be left out.',
    problems_other: '{{count, number}} problems. Their rows will be left out.',
    showProblems: 'Show',
    noCatalog:
      "The song catalogue hasn't downloaded yet. Songs are saved as custom songs, and linked to it when it arrives.",
    confirm: 'Confirm import',
    dateOrderRequired: 'First choose how the dates are written.',
    dateRequired: 'First choose a date for the undated rows.'
  },
  dateOrder: {
    question: 'Which date is {{dateText}}?',
    dayFirst: '{{date}} (day first)',
    monthFirst: '{{date}} (month first)',
    yearFirst: '{{date}} (year first)'
  },
  undated: {
    question_one: '{{count}} row has a score, rating or mood but no date. When did you sing it?',
    question_other:
      '{{count, number}} rows have a score, rating or mood but no date. When did you sing them?',
    choose: 'Choose a date'
  },
  rangeConflict: {
    question: 'The file has a different vocal range.',
    keep: 'Keep {{range}}',
    replace: 'Change to {{range}}'
  },
  columns: {
    title: 'Columns',
    titleRequired: 'Tap the column that holds the titles, and choose Title.',
    hasHeader: 'The table has a header row',
    unnamed: 'Column {{number}}',
    sheetTitle: 'What is in “{{name}}”?',
    unused: 'Not imported',
    fields: {
      title: 'Title',
      artist: 'Artist',
      key: 'Key',
      octave: 'Octave',
      score: 'Score',
      rating: 'Rating',
      date: 'Date',
      time: 'Time',
      machine: 'Machine',
      tags: 'Moods',
      memo: 'Memo'
    }
  },
  songs: {
    catalog: 'In the catalogue',
    custom: 'Your custom song',
    newCustom: 'New custom song',
    empty: 'No songs to add'
  },
  problems: {
    empty: 'No problems found',
    line: 'Line {{line}}',
    item: '{{section}}, item {{number}}',
    invalidField: '“{{field}}” is missing or has an invalid value.',
    invalidItem: "This item is damaged, and can't be read.",
    codes: {
      unreadable: "This can't be read.",
      outOfRange: 'This is out of range.',
      tooManyDecimals: 'This has too many decimals.',
      tooLong: 'This is too long.',
      tooManyTags: 'There are too many moods.',
      nonexistentDate: "This date doesn't exist.",
      missingYear: 'This date has no year.',
      ambiguousDate: 'This could be either of two dates. Choose the order in Overview.',
      missingTitle: 'The title is missing.',
      missingTitleColumn: 'No column of titles was found. Choose one under Columns in Overview.',
      noRows: 'There are no rows under the header.',
      extraCells: 'This row has more cells than the header. Put text with commas in quotes.',
      spreadsheetError:
        'The spreadsheet saved an error in place of this text. Type it again, with an apostrophe before any =.',
      malformedQuotes: 'A quotation mark is not closed.'
    },
    hints: {
      title: 'A title has up to {{title}} characters.',
      artist: 'An artist has up to {{artist}} characters.',
      key: 'A key runs from −7 to +7, such as -2 or ♭2.',
      octave: 'Write -1 for an octave lower, and 1 for higher.',
      score: 'A score runs from 0 to 100, with up to three decimals.',
      rating: 'A rating runs from 1 to 5.',
      date: 'Write a date like 2026-03-15.',
      time: 'Write a time like 21:30.',
      machine: 'A machine has up to {{machine}} characters.',
      tags: 'Each mood has up to {{tagName}} characters.',
      memo: 'A memo has up to {{memo}} characters.'
    }
  },
  result: {
    saved: { title: 'Import complete', message: 'You can undo it here until you close the app.' },
    saveFailed: {
      title: "The import didn't finish",
      message:
        "Couldn't save every row. Free some space on your phone and try again: nothing will be added twice."
    },
    undone: {
      title: 'Import undone',
      message: 'The imported rows are gone, except any that you have edited since.'
    },
    undoFailed: {
      title: "The undo didn't finish",
      message: 'Some imported rows are still here. Free some space on your phone and undo again.'
    },
    rangeKept: 'The imported vocal range stays. You can set it again in Profile.',
    added: 'Added',
    undo: 'Undo import',
    openHistory: 'Open History',
    openMyList: 'Open My List',
    importAnother: 'Import something else'
  }
} as const
