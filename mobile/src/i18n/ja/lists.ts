import type { lists as english } from '../en/lists'
import type { JapaneseStrings } from '../translation'

export const lists: JapaneseStrings<typeof english> = {
  segments: { entries: '歌いたい曲 · {{total}}', setlist: '今日のセトリ · {{total}}' },
  logSong: 'この曲を記録',
  addToSetlist: '今日のセトリに追加',
  inSetlist: 'セトリ入り',
  entries: {
    addSongs: '曲を追加',
    emptyTitle: '次は何を歌いますか？',
    emptyMessage: '歌いたい曲や練習したい曲を、キーと一緒に残しておけます。',
    practice: '練習',
    practiceSong: '練習：{{title}}',
    plannedKey: '歌う予定のキー',
    note: 'メモ',
    notePlaceholder: '2番を覚える',
    addToSetlist: 'セトリに追加',
    deleted: 'マイリストから削除しました',
    saved: '保存しました'
  },
  selection: {
    start: '選択',
    selectAll: 'すべて選択',
    deselectAll: 'すべて解除',
    selected: '{{total}}曲を選択中'
  },
  add: {
    title: 'マイリストに追加',
    listed: '追加済み',
    sungBefore: '歌ったことのある曲',
    emptyTitle: '歌いたい曲を探しましょう',
    emptyMessage: '曲名か歌手名で検索して、タップで何曲でも追加できます。'
  },
  move: {
    handle: '並べ替え：{{title}}',
    position: '{{total}}曲中{{position}}曲目',
    up: '1つ上へ',
    down: '1つ下へ',
    top: '先頭へ',
    bottom: '最後へ'
  },
  setlist: {
    emptyTitle: '今日のセトリはまだ空です',
    emptyMessage: 'マイリストから選ぶか、おまかせ選曲を使ってみましょう。',
    chooseSongs: 'マイリストから選ぶ',
    markSung: '歌唱済み：{{title}}',
    sung: '歌唱済み',
    sungWithScore: '歌唱済み · {{score}}点',
    todaysKey: '今日のキー',
    remove: '外す',
    removed: '今日のセトリから外しました',
    clear: 'クリア',
    cleared: '今日のセトリをクリアしました'
  },
  carryOver: {
    title_other: '{{date}}の歌い残し：{{count}}曲',
    titleSeparator: '、',
    accept: '持ち越す',
    decline: '持ち越さない',
    declined: '持ち越しを見送りました'
  },
  share: {
    action: 'セトリを共有',
    heading: '{{date}}のセトリ',
    songWithArtist: '{{title}} / {{artist}}',
    songWithKey: '{{song}}（キー {{key}}）',
    failed: 'セトリを共有できませんでした。'
  },
  pick: {
    title: 'おまかせ選曲',
    picksLeft: '残り{{remaining}}回（{{limit}}回まで）',
    sing: '歌う',
    another: '別の曲',
    addToSetlist: 'セトリに追加',
    reason: {
      practice: '練習中の曲です。最後に歌ったのは{{timeSince}}です。',
      highRating: '星{{rating}}つを付けた曲です。最後に歌ったのは{{timeSince}}です。',
      listed: 'マイリストの曲です。最後に歌ったのは{{timeSince}}です。',
      sungBefore: '履歴から選びました。最後に歌ったのは{{timeSince}}です。',
      practiceUnsung: '練習中の曲です。まだ歌った記録はありません。',
      listedUnsung: 'マイリストの曲です。まだ歌った記録はありません。'
    },
    refusal: {
      noSongs: 'まずマイリストに曲を追加してください',
      allSung: '今日はもう全曲歌いました',
      noOtherSong: 'まだ歌っていないのはこの曲だけです'
    }
  }
}
