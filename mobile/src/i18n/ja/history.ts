import type { history as english } from '../en/history'
import type { JapaneseStrings } from '../translation'

export const history: JapaneseStrings<typeof english> = {
  segments: { all: 'すべて', signature: '十八番' },
  search: '履歴を検索',
  closeSearch: '検索を閉じる',
  searchPlaceholder: '曲名・歌手名・メモ',
  sortTitle: '並べ替え',
  sortLabel: '並べ替え：{{order}}',
  orders: { date: '日付順', score: '点数順', rating: '評価順' },
  today: '今日',
  addToMyList: 'マイリスト',
  addToMyListLabel: '{{title}}をマイリストに追加',
  empty: {
    title: 'まだ記録がありません。\n最初の1曲を記録しましょう',
    action: '曲を記録する'
  },
  noMatches: {
    title: '見つかりませんでした',
    message: 'キーワードや気分タグを変えてみてください。',
    action: 'すべて表示'
  },
  signature: {
    best: '最高',
    emptyTitle: '十八番はまだありません',
    emptyMessage: '星5つを付けた曲が、ここに並びます。'
  },
  moods: {
    title: '気分別リスト',
    tagLabel_other: '{{name}}、{{count}}曲',
    emptyTitle: '気分タグはまだありません',
    emptyMessage: '記録するときに「盛り上がる」などの気分タグを付けると、ここにリストができます。',
    noSongs: 'この気分タグの曲はありません。記録や編集のときに選べます。',
    showAll: 'すべて表示（{{total}}件）',
    choose: '気分タグをタップすると、曲が表示されます。',
    rename: '名前を変更',
    renameTitle: '気分タグの名前を変更',
    name: '名前',
    nameRequired: '名前を入力してください。',
    merge: 'まとめる',
    mergeNotice: '「{{name}}」はすでにあります。2つの気分タグを1つにまとめます。',
    renamed: '「{{name}}」に変更しました',
    merged: '「{{name}}」にまとめました',
    deleted: '気分タグ「{{name}}」を削除しました'
  }
}
