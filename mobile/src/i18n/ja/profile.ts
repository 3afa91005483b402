import type { profile as english } from '../en/profile'
import type { JapaneseStrings } from '../translation'

export const profile: JapaneseStrings<typeof english> = {
  source: { quick: 'かんたん設定', recorded: '歌って測定', manual: '手動で入力' },
  falsettoTo: '裏声は{{note}}まで',
  setAgain: '再設定',
  noRange: '音域は未設定',
  account: 'アカウント',
  display: '表示',
  yourData: 'データ',
  about: 'このアプリについて',
  noteNames: '音名の表記',
  noteNaming: { scientific: '国際式（C4）', karaoke: 'カラオケ式（mid2C）' },
  language: '言語',
  phoneLanguage: '端末の設定に合わせる',
  export: 'エクスポート',
  exportFormats: 'JSON・CSV',
  import: 'インポート',
  terms: '利用規約',
  privacy: 'プライバシーポリシー',
  linkFailed: 'ページを開けませんでした。',
  diagnostics: {
    title: '診断ログ',
    share: 'ログを共有',
    shareFailed: 'ログを共有できませんでした。',
    emptyTitle: '問題は記録されていません',
    explanation:
      '問題が起きると、この端末の中だけに記録されます。アドレス、メモ、ログイン情報は含まれません。',
    quarantined_other:
      '読み込めないデータが{{count}}件あったため、別に保管しました。ほかのデータは無事です。'
  }
}
