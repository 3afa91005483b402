import type { log as english } from '../en/log'
import type { JapaneseStrings } from '../translation'

export const log: JapaneseStrings<typeof english> = {
  title: '歌った曲を記録',
  nextInSetlist: '今日のセトリの次の曲',
  singAgain: 'もう一度歌う',
  sungOnce: '1回歌唱',
  sungTwice: '2回歌唱',
  sungTimes: '{{times}}回歌唱',
  emptyTitle: '何を歌いましたか？',
  emptyMessage:
    '曲名や歌手名で検索すると、あなたのキーを確認して記録できます。歌った曲は次回からここに並びます。',
  rangeMissing: '音域を設定すると、曲ごとのキーがわかります。',
  setRange: '設定する',
  form: {
    title: '曲を記録',
    editTitle: '記録を編集',
    now: '今',
    dateLabel: '日時：{{date}}',
    dateTitle: 'いつ歌いましたか？',
    rating: '手ごたえは？',
    ratingRequired: '星をタップして評価してください。',
    score: '採点の点数',
    optional: '任意',
    scoreProblem: {
      notANumber: '88.5のように数字で入力してください。',
      outOfRange: '点数は0〜100で入力してください。',
      tooManyDecimals: '小数点以下は3桁までです。'
    },
    machine: '機種',
    machineLabel: '機種：{{machine}}',
    noMachine: '指定なし',
    otherMachine: 'ほかの機種',
    mood: '気分タグ',
    newTag: '新規',
    newTagLabel: '新しい気分タグ',
    newTagPlaceholder: '盛り上がる、しっとり…',
    tooManyTags: '気分タグは1曲につき{{limit}}個までです。',
    memo: 'メモ',
    memoPlaceholder: '次に歌うときのためのメモ',
    saved: '保存しました',
    savedNewBest: '保存しました。\n「{{title}}」の自己ベストです',
    deleted: '記録を削除しました',
    delete: '記録を削除'
  }
}
