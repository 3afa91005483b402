import type { transfer as english } from '../en/transfer'
import type { JapaneseStrings } from '../translation'

export const transfer: JapaneseStrings<typeof english> = {
  count: '{{value, number}}',
  tables: {
    performances: '履歴',
    listEntries: 'マイリスト',
    setlistItems: 'セトリの曲',
    customSongs: '自分で登録した曲',
    moodTags: '気分タグ',
    profile: '音域'
  },
  export: {
    title: 'エクスポート',
    format: '形式',
    formats: { json: 'すべてのデータ（JSON）', csv: '表計算用の履歴（CSV）' },
    descriptions: {
      json: 'バックアップ用です。別の端末でも、取り込めばすべて元どおりになります。',
      csv: '1回の記録が1行になります。ExcelやGoogleスプレッドシートで開けます。'
    },
    contents: 'ファイルの内容',
    missingSongs:
      'ダウンロードされていない曲があり、曲名の代わりにコードが書き出されます。先にインターネットに接続してください。',
    save: 'ファイルを保存',
    saved: 'ファイルを保存しました',
    saveFailed: 'ファイルを保存できませんでした。保存先を変えるか、空き容量を増やしてください。',
    nothing: '書き出すデータがまだありません。まずは1曲記録しましょう。'
  },
  start: {
    title: 'インポート',
    segments: { file: 'ファイルから', paste: '貼り付け' },
    heading: 'これまでの記録を取り込む',
    explanation:
      'CSV・TSVで保存した表や、Keyhakoで書き出したファイル（{{megabytes}}MBまで）に対応しています。保存する前に内容を確認できます。',
    chooseFile: 'ファイルを選ぶ',
    pasteLabel: '取り込む内容',
    pastePlaceholder: '曲名, 歌手名, キー, 点数, 日付',
    pasteHint:
      '表計算ソフトやメモからコピーして、1行に1曲ずつ貼り付けます。曲名だけでも大丈夫です。',
    pastedName: '貼り付けた内容',
    preview: '内容を確認',
    lastImport: '前回の取り込み'
  },
  failures: {
    tooLarge:
      '一度に取り込むには大きすぎます。{{megabytes}}MB・{{lines, number}}行までのファイルに分けてください。',
    empty: '取り込める内容がありません。',
    unknownEncoding: '文字を読み取れません。「CSV UTF-8」で保存し直してください。',
    zip: '表計算のブックか圧縮ファイルです。開いて、シートをCSVで保存してください。',
    xls: 'Excelのブックです。開いて、シートをCSVで保存してください。',
    pdf: 'PDFは取り込めません。表をコピーして貼り付けてください。',
    image: '画像は取り込めません。画像の文字をコピーして貼り付けてください。',
    html: 'ウェブページやXMLは取り込めません。表をコピーして貼り付けてください。',
    foreignJson:
      'Keyhakoで書き出したJSONではありません。ほかのアプリからはCSVで書き出してください。',
    damagedJson: 'JSONが壊れているか、途中で切れています。書き出し直してください。',
    newerVersion: '新しいバージョンのKeyhakoで書き出したファイルです。アプリを更新してください。',
    unreadableFile:
      'ファイルを開けませんでした。クラウド上にある場合は、先にダウンロードしてください。'
  },
  stages: {
    reading: '読み込み中…',
    matching: '曲を照合中…',
    saving: '保存中…',
    undoing: '元に戻しています…'
  },
  preview: {
    segments: {
      overview: '概要',
      songs: '曲 · {{value, number}}',
      problems: '問題 · {{value, number}}'
    },
    startOver: 'やり直す',
    failed: '内容を読み込めませんでした',
    additions: '追加されるもの',
    nothingNew: '新しく追加されるものはありません。',
    destinations: '日付・点数・評価・気分タグのある行は履歴に、それ以外はマイリストに入ります。',
    matches: '{{songCount, number}}曲中{{matchedCount, number}}曲が楽曲データに見つかりました。',
    duplicates_other: '{{count, number}}件は登録済みのため、スキップします。',
    skippedLines_other: '見出しや合計など、曲ではない行が{{count, number}}行あります。',
    problems_other: '問題が{{count, number}}件あります。その行は取り込みません。',
    showProblems: '見る',
    noCatalog:
      '楽曲データがまだダウンロードされていません。いったん新しい曲として登録し、ダウンロード後に統合します。',
    confirm: 'この内容で取り込む',
    dateOrderRequired: '先に日付の読み方を選んでください。',
    dateRequired: '先に、日付のない行の日付を選んでください。'
  },
  dateOrder: {
    question: '「{{dateText}}」はどの日付ですか？',
    dayFirst: '{{date}}（日が先）',
    monthFirst: '{{date}}（月が先）',
    yearFirst: '{{date}}（年が先）'
  },
  undated: {
    question_other:
      '点数・評価・気分タグがあり、日付のない行が{{count, number}}行あります。いつ歌いましたか？',
    choose: '日付を選ぶ'
  },
  rangeConflict: {
    question: 'ファイルの音域が、今の音域と違います。',
    keep: '{{range}}のまま',
    replace: '{{range}}に変更'
  },
  columns: {
    title: '列',
    titleRequired: '曲名が入っている列をタップして、「曲名」を選んでください。',
    hasHeader: '見出しの行がある',
    unnamed: '{{number}}列目',
    sheetTitle: '「{{name}}」の内容は？',
    unused: '取り込まない',
    fields: {
      title: '曲名',
      artist: '歌手名',
      key: 'キー',
      octave: 'オクターブ',
      score: '点数',
      rating: '評価',
      date: '日付',
      time: '時刻',
      machine: '機種',
      tags: '気分タグ',
      memo: 'メモ'
    }
  },
  songs: {
    catalog: '楽曲データにあり',
    custom: '自分で登録した曲',
    newCustom: '新しい曲として登録',
    empty: '追加される曲はありません'
  },
  problems: {
    empty: '問題は見つかりませんでした',
    line: '{{line}}行目',
    item: '{{section}}の{{number}}件目',
    invalidField: '「{{field}}」がないか、値が正しくありません。',
    invalidItem: 'データが壊れていて読み取れません。',
    codes: {
      unreadable: '読み取れません。',
      outOfRange: '範囲外の値です。',
      tooManyDecimals: '小数の桁が多すぎます。',
      tooLong: '長すぎます。',
      tooManyTags: '気分タグが多すぎます。',
      nonexistentDate: '存在しない日付です。',
      missingYear: '日付に年がありません。',
      ambiguousDate: '日付が2通りに読めます。「概要」で読み方を選んでください。',
      missingTitle: '曲名がありません。',
      missingTitleColumn: '曲名の列が見つかりません。「概要」の「列」で選んでください。',
      noRows: '見出しの下に行がありません。',
      extraCells: '見出しより列が多い行です。カンマを含む文字は「"」で囲んでください。',
      spreadsheetError:
        '文字の代わりに表計算ソフトのエラーが保存されています。「=」で始まる場合は、先頭にアポストロフィを付けて入力し直してください。',
      malformedQuotes: '「"」が閉じられていません。'
    },
    hints: {
      title: '曲名は{{title}}文字までです。',
      artist: '歌手名は{{artist}}文字までです。',
      key: 'キーは−7〜+7で、「-2」「♭2」「原曲」のように書きます。',
      octave: '「オク下」「オク上」のように書きます。',
      score: '点数は0〜100、小数は3桁までです。',
      rating: '評価は1〜5です。',
      date: '「2026/3/15」のように書きます。',
      time: '「21:30」のように書きます。',
      machine: '機種は{{machine}}文字までです。',
      tags: '気分タグは1つ{{tagName}}文字までです。',
      memo: 'メモは{{memo}}文字までです。'
    }
  },
  result: {
    saved: { title: '取り込みました', message: 'アプリを終了するまでは、ここで元に戻せます。' },
    saveFailed: {
      title: '取り込みが完了していません',
      message:
        '保存できなかった行があります。空き容量を増やして、もう一度お試しください。二重に追加されることはありません。'
    },
    undone: {
      title: '元に戻しました',
      message: '取り込んだ内容を削除しました。あとから編集したものは残ります。'
    },
    undoFailed: {
      title: '元に戻しきれませんでした',
      message: '取り込んだ内容が残っています。空き容量を増やして、もう一度元に戻してください。'
    },
    rangeKept: '取り込んだ音域は残ります。マイページで設定し直せます。',
    added: '追加されたもの',
    undo: '取り込みを元に戻す',
    openHistory: '履歴を見る',
    openMyList: 'マイリストを見る',
    importAnother: 'ほかの記録を取り込む'
  }
}
