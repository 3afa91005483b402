import type { song as english } from '../en/song'
import type { JapaneseStrings } from '../translation'

export const song: JapaneseStrings<typeof english> = {
  headline: {
    topNote: '{{key}}で最高音がぴったり',
    lowNote: '{{key}}で最低音がぴったり',
    centre: '{{key}}で音域の真ん中に',
    fits: '{{key}}は音域に収まります',
    fitsWithFalsetto: '{{key}}は裏声を使えば歌えます',
    outOfRange: '{{key}}は音域を外れます'
  },
  singOctave: 'キーを{{key}}にして、{{octave}}で歌います。',
  octaveAlternative: '{{key}}にして{{octave}}で歌う方法もあります。',
  fittingKeys: '{{lowest}}から{{highest}}まで歌えます。',
  fittingKeysWithFalsetto: '裏声を使えば{{lowest}}から{{highest}}まで歌えます。',
  onlyFittingKey: 'このオクターブで音域に収まるのは{{lowest}}だけです。',
  onlyKeyWithFalsetto: 'このオクターブで裏声を使って歌えるのは{{lowest}}だけです。',
  needsFalsetto: '最高音には裏声が必要です。',
  tooLow_other: '最低音に{{count}}半音届きません。',
  tooHigh_other: '最高音に{{count}}半音届きません。',
  originalFits: '原曲キーでも歌えます。',
  originalFitsWithFalsetto: '裏声を使えば原曲キーでも歌えます。',
  songFalsetto_other: '曲の裏声部分（点線）は、あなたの最高音を{{count}}半音超えます。',
  machineHint: '機種の標準キーは原曲と違うことがあります。先に「原曲キー」を選んでください。',
  hearEnds: '最低音と最高音を聴く',
  noSongRange: 'この曲は音域がわからないため、おすすめキーはありません。',
  addSongRange: '曲の音域を入力',
  noVocalRange: '音域を設定すると、あなたに合うキーがわかります。',
  lastKey: '前回歌ったキー',
  performances: 'これまでの記録',
  noPerformances: 'この曲の記録はまだありません。',
  addToMyList: 'マイリスト',
  addToMyListLabel: 'マイリストに追加',
  addToSetlist: 'セトリ',
  addToSetlistLabel: '今日のセトリに追加',
  useKey: 'キー{{key}}にする',
  logSong: 'この曲を記録',
  custom: {
    editTitle: '登録した曲を編集',
    title: '曲名',
    artist: '歌手名',
    titleRequired: '曲名を入力してください。',
    duplicate: '同じ曲名・歌手名の曲をすでに登録しています。',
    rangeHint: '原曲の音域を入力すると、おすすめキーがわかります。',
    rangeIncomplete: '最低音と最高音は両方とも設定してください。',
    rangeReversed: '最低音は最高音より低くしてください。',
    inCatalog: '楽曲データに{{artist}}の「{{title}}」があります。',
    useCatalogSong: 'この曲にする',
    add: '登録する',
    saved: '曲を保存しました',
    delete: '曲を削除',
    inUse: '記録・マイリスト・セトリで使っている曲は削除できません。',
    deleted: '曲を削除しました'
  },
  link: {
    title: '楽曲データの曲と統合',
    instruction: '同じ曲を選んでください。履歴とリストはそのまま引き継がれます。',
    noResultsHint: '別の表記や歌手名で検索してみてください。',
    action: '統合',
    noRange: '音域不明',
    linked: '「{{title}}」に統合しました'
  }
}
