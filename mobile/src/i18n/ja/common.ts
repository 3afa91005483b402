import type { common as english } from '../en/common'
import type { JapaneseStrings } from '../translation'

export const common: JapaneseStrings<typeof english> = {
  appName: 'Keyhako',
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  save: '保存',
  done: '完了',
  add: '追加',
  edit: '編集',
  delete: '削除',
  undo: '元に戻す',
  undoSkipped: 'その後に変更された項目は、そのまま残しました。',
  tryAgain: '再試行',
  clearSearch: '検索をクリア',
  stars_other: '星{{count}}つ',
  tooLong: '{{limit}}文字以内で入力してください。',
  saveFailed: '保存できませんでした。端末の空き容量を増やして、もう一度お試しください。',
  soundFailed: '音を再生できませんでした。',
  unnamedSong: '曲名なし',
  missingSong: '未ダウンロードの曲',
  tabs: {
    Log: '記録',
    History: '履歴',
    MyList: 'マイリスト',
    Discover: '見つける',
    Profile: 'マイページ'
  },
  discard: {
    title: '保存せずに戻りますか？',
    message: '入力した内容は失われます。',
    confirm: '破棄する',
    cancel: '入力を続ける'
  },
  search: {
    placeholder: '曲名・歌手名',
    noResults: '曲が見つかりません',
    noResultsHint: 'キーワードを減らすか、曲を自分で登録してください。',
    addCustomSong: '曲を自分で登録'
  },
  catalog: {
    loading: '楽曲データを取得しています…',
    missing: '楽曲データがまだありません。オンラインになると自動で取得します。'
  },
  lists: {
    addedToMyList: 'マイリストに追加しました',
    alreadyInMyList: 'マイリストに追加済みです',
    updateKey: 'キーを{{key}}に変更',
    keyUpdated: 'キーを変更しました',
    addedToSetlist_other: '今日のセトリに{{count}}曲追加しました',
    alreadyInSetlist: '今日のセトリに追加済みです'
  },
  calendar: {
    previousMonth: '前の月',
    nextMonth: '次の月',
    previousYear: '前の年',
    nextYear: '次の年',
    hour: '時',
    minute: '分'
  },
  failure: {
    crashTitle: '問題が発生しました',
    crashMessage: '保存済みのデータは無事です。詳細はマイページの「診断ログ」で確認できます。',
    storageTitle: 'データを開けませんでした',
    storageMessage:
      'データは変更されていません。端末の空き容量を増やして、もう一度お試しください。',
    newerFormatTitle: 'Keyhakoを更新してください',
    newerFormatMessage:
      'このデータは新しいバージョンで保存されています。アプリを更新すると、そのまま開けます。'
  },
  dateFormats: {
    dayMonth: 'M月d日',
    dayMonthYear: 'yyyy年M月d日',
    weekdayDate: 'yyyy年M月d日（EEE）',
    month: 'M月',
    monthYear: 'yyyy年M月',
    weekday: 'EEE',
    dayMonthTime: 'M月d日 HH:mm'
  }
}
