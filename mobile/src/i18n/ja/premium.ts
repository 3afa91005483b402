import type { premium as english } from '../en/premium'
import type { JapaneseStrings } from '../translation'

export const premium: JapaneseStrings<typeof english> = {
  title: 'Keyhako プレミアム',
  staysFree: 'キーの提案・履歴・リスト・同期は無料のままです。',
  reachedLimit: {
    aiRefreshesPerDay: '今日の無料分のAIおすすめ（{{limit}}回）を使い切りました。',
    autoPicksPerSession: '今回の無料分のおまかせ選曲（{{limit}}回）を使い切りました。',
    moodTags: '無料プランの気分タグは{{limit}}個までです。'
  },
  limits: {
    free: '無料',
    premium: 'プレミアム',
    aiRefreshesPerDay: 'AIおすすめ（1日）',
    autoPicksPerSession: 'おまかせ選曲\n（セトリごと）',
    moodTags: '気分タグ',
    unlimited: '無制限',
    rowLabel: '{{name}}。無料：{{free}}。プレミアム：{{premium}}。'
  },
  plans: {
    label: 'プラン',
    loading: 'ストアから料金を取得しています…',
    unavailable: 'ストアから料金を取得できませんでした。通信状況を確認してください。',
    monthly: '月額プラン',
    yearly: '年額プラン'
  },
  price: { monthly: '月額{{price}}', yearly: '年額{{price}}' },
  trial: {
    day_other: '{{count}}日間無料',
    week_other: '{{count}}週間無料',
    month_other: '{{count}}か月間無料',
    year_other: '{{count}}年間無料'
  },
  startTrial: '無料体験をはじめる',
  subscribe: '登録する',
  priceAfterTrial: '{{trial}}、その後は{{price}}',
  renewal: '{{price}}。ストアのサブスクリプション設定で解約するまで自動更新されます。',
  restore: '購入を復元',
  terms: '利用規約',
  privacy: 'プライバシー',
  outcome: {
    cancelled: '購入をキャンセルしました。料金はかかっていません。',
    purchaseFailed:
      '購入を完了できませんでした。もう一度お試しください。請求済みの場合は「購入を復元」をタップしてください。',
    nothingToRestore: 'このストアアカウントに、復元できる購入はありません。',
    restoreFailed: '復元できませんでした。通信状況を確認して、もう一度お試しください。'
  },
  pending: '購入は承認または支払い待ちです。完了するとプレミアムが使えるようになります。',
  problem: {
    refused: 'ストアで購入を確認できませんでした。返金済みか、期限切れの可能性があります。',
    ownedByAnotherAccount:
      'この購入は別のKeyhakoアカウントで使われています。そのアカウントでログインしてください。',
    ownerSignedOut:
      'この購入はKeyhakoアカウントに登録されています。ログインするか、「購入を復元」をタップしてください。'
  },
  status: {
    active: 'プレミアムを利用中',
    until: '{{date}}まで有効',
    manageIn: {
      apple: 'App Storeで解約するまで自動更新されます。',
      google: 'Google Playで解約するまで自動更新されます。',
      unknown: '変更や解約は、購入したストアアカウントから行えます。'
    },
    manage: 'サブスクリプションを管理'
  },
  row: {
    label: 'プレミアム',
    free: '無料プラン',
    active: '利用中',
    until: '{{date}}まで',
    pending: '購入手続き中',
    problem: '確認が必要です'
  }
}
