import type { discover as english } from '../en/discover'
import type { JapaneseStrings } from '../translation'

export const discover: JapaneseStrings<typeof english> = {
  segments: { popular: '人気の30曲', fits: '声に合う曲', ai: 'AIおすすめ' },
  offline: 'オフライン – 最終更新 {{date}}',
  addToMyList: 'マイリストに追加',
  addToMyListLabel: 'マイリストに追加：{{title}}',
  inMyList: '追加済み',
  inMyListLabel: 'マイリストに追加済み：{{title}}',
  fit: {
    fits: '歌える',
    fitsWithFalsetto: '裏声で歌える',
    atOctave: { fits: '{{octave}}で歌える', fitsWithFalsetto: '{{octave}}と裏声で歌える' },
    tooLow_other: '低音があと{{count}}半音',
    tooHigh_other: '高音があと{{count}}半音',
    songFalsetto_other: '裏声部分があと{{count}}半音'
  },
  popular: {
    period: 'カラオケでよく歌われている曲 · {{month}}',
    loading: '人気の30曲を取得しています…',
    offlineTitle: '人気の30曲を取得できません',
    offlineMessage: '一度読み込めば、電波のない場所でも見られます。',
    emptyTitle: 'ランキングは準備中です',
    emptyMessage: '公開されるとここに表示されます。それまでは「声に合う曲」をどうぞ。'
  },
  fits: {
    description: 'まだ歌っていない曲を、有名な順に',
    originalKeyOnly: '原曲キー',
    genre: 'ジャンル',
    allGenres: 'すべてのジャンル',
    artist: '歌手',
    allArtists: 'すべての歌手',
    filterLabel: '{{name}}：{{value}}',
    searchArtists: '歌手名で検索',
    noArtists: '歌手が見つかりません。別の表記でお試しください。',
    noRangeTitle: 'あなたの声に合う曲は？',
    noRangeMessage: '音域を設定するとわかります。',
    noMatchesTitle: '条件に合う曲がありません',
    clearFilters: '絞り込みを解除',
    emptyTitle: '音域に収まる曲がありません',
    emptyMessage:
      '多くの曲は1オクターブ以上の音域を使います。もっと出せるなら、音域を設定し直しましょう。'
  },
  genres: { japanese: '邦楽', western: '洋楽', 'k-pop': 'K-POP' },
  ai: {
    basis_other: '評価の高い{{count}}曲から',
    noBasis: '記録するほど好みに近づきます',
    refresh: '更新 · 残り{{remaining}}回',
    loading: 'あなたに合う曲を選んでいます…',
    emptyTitle: '次の1曲を見つけましょう',
    emptyMessage: '得意な曲をもとに、AIが理由とキーを添えておすすめします。',
    guestMessage:
      '得意な曲をもとに、AIがおすすめします。ログインすると1日{{limit}}回まで無料で使えます。',
    signIn: 'ログイン',
    getPicks: 'おすすめを見る',
    open: '開く',
    openLabel: '{{title}}を開く',
    unknownSong: '楽曲データにない曲',
    failure: {
      offline: 'オフラインです。AIおすすめには通信が必要です。',
      unavailable: 'おすすめを取得できません。あとでお試しください',
      quotaSpent: '今日の更新回数を使い切りました。0時を過ぎるとまた使えます。',
      rateLimited: '更新が続いています。{{time}}以降にお試しください。',
      purchaseUnconfirmed: 'プレミアムの購入を確認しています。数分後にお試しください。'
    },
    consent: {
      title: '記録をAIに送りますか？',
      sent: '更新のたびに、音域、言語、記録した最大{{limit}}曲の曲名・歌手名・評価・気分タグを、AIの提供事業者に送信します。',
      notSent: 'メモ、点数、ログイン情報は送信しません。',
      withdrawal: '同意は「AIおすすめ」の一番下からいつでも取り消せます。',
      agree: '同意して続ける',
      decline: '今はしない',
      withdraw: 'AIへの送信をやめる',
      withdrawn: 'もう一度同意するまで、AIには何も送信しません'
    }
  }
}
