import type { account as english } from '../en/account'
import type { JapaneseStrings } from '../translation'

export const account: JapaneseStrings<typeof english> = {
  guestStatus: {
    signedOut: 'バックアップ',
    sessionLost: '再ログインが必要',
    accountDeleted: 'アカウント削除済み'
  },
  notices: {
    sessionLost: 'ログアウトされました。データはこの端末に残っています。',
    accountDeleted: 'アカウントは削除されました。端末のデータはマイページから消去できます。'
  },
  signIn: {
    title: 'ログイン',
    introduction: '音域、履歴、リストをバックアップして、ほかの端末でも使えるようにします。',
    sessionLost: 'ログアウトされました。データは残っています。ログインすると同期を再開します。',
    dismiss: '閉じる',
    email: {
      tab: 'メール',
      label: 'メールアドレス',
      placeholder: 'you@example.com',
      invalid: 'you@example.com の形式で入力してください。',
      change: '別のアドレスを使う'
    },
    phone: {
      tab: '電話番号',
      label: '電話番号',
      placeholder: '+81 90 1234 5678',
      invalid: '+81 90 1234 5678 のように、+ と国番号から入力してください。',
      change: '別の番号を使う'
    },
    noPassword: 'パスワードは不要で、確認コードをお送りします。初回はアカウントが作成されます。',
    sendCode: 'コードを送信',
    sending: 'コードを送信中',
    haveCode: '届いているコードを入力',
    cancel: 'ログインをやめる',
    done: 'ログインしました'
  },
  code: {
    title: '確認コードを入力',
    sentTo: '{{address}} に{{length}}桁のコードを送りました。有効期限は{{minutes}}分です。',
    label: '確認コード',
    incomplete: '{{length}}桁の数字を入力してください。',
    checking: 'コードを確認中',
    resend: 'コードを再送信',
    resendIn: 'あと{{seconds}}秒で再送信できます',
    resent: '新しいコードを送りました'
  },
  errors: {
    offline: 'サーバーに接続できません。通信状況を確認して、もう一度お試しください。',
    invalid_code: 'コードが違うか、有効期限が切れています。確認するか、再送信してください。',
    delivery_failed: 'コードを送れませんでした。入力内容を確認するか、あとでお試しください。',
    phone_sign_in_unavailable: 'SMSでは送信できません。メールアドレスをお使いください。',
    retryInMinutes_other: '回数の上限に達しました。{{count}}分後にお試しください。',
    retryInHours: '回数の上限に達しました。{{hours}}時間後にお試しください。',
    server: 'サーバーで問題が起きました。あとでお試しください。'
  },
  range: {
    title: '使う音域を選択',
    phone: 'この端末',
    account: 'アカウント',
    keepPhone: 'この端末の音域を使う',
    keepAccount: 'アカウントの音域を使う'
  },
  otherAccountRows: {
    title: '別のアカウントのデータがあります',
    namedOwner:
      'この端末の音域、履歴、リストは {{ownerAddress}} のものです。{{address}} にコピーするか、この端末から消去するかを選んでください。',
    earlierOwner:
      'この端末の音域、履歴、リストは以前のアカウントのもので、ここにしか残っていない可能性があります。{{address}} にコピーするか、この端末から消去するかを選んでください。',
    copy: 'このアカウントにコピー',
    remove: 'この端末から消去',
    unsynced_other: '未同期の変更が{{count}}件あります。消去すると元に戻せません。'
  },
  signedInAs: 'ログイン中のアカウント',
  summary: {
    synced: '同期済み',
    syncing: '同期中…',
    pending: '未同期 {{pendingCount}}件',
    refused: 'エラー {{refusedCount}}件',
    notSynced: '同期待ち'
  },
  sync: {
    now: '今すぐ同期',
    lastSynced: '最終同期 {{time}}',
    never: 'この端末での初回同期',
    explanation: 'データはまずこの端末に保存され、オンラインのときに自動で同期されます。',
    uploadProgress: 'アップロードの進み具合',
    progress: {
      pull: '{{rowCount}}件をダウンロードしました。アプリはそのまま使えます。',
      push: '{{rowCount}}件をアップロードしました。アプリはそのまま使えます。'
    },
    failures: {
      offline: 'サーバーに接続できません。データは端末にあり、オンラインに戻ると同期されます。',
      server: 'サーバーで問題が起きました。データは端末にあり、自動で再試行します。',
      storage: '端末に保存できませんでした。空き容量を増やすと、自動で再試行します。'
    }
  },
  refused: {
    title: 'サーバーに保存できなかったデータ',
    explanation: 'この端末にだけ保存されています。編集すると、もう一度送信されます。',
    yourRange: 'あなたの音域',
    deletedRow: '削除したデータ',
    tables: {
      performances: '履歴（{{date}}）',
      customSongs: '自分で登録した曲',
      moodTags: '気分タグ',
      listEntries: 'マイリスト',
      setlistItems: 'セトリ',
      profile: 'マイページ'
    },
    codes: {
      text_too_long: '文字数が多すぎます。',
      invalid_text: '保存できない文字が含まれています。',
      invalid_date: '日付が正しくありません。',
      invalid_row: '正しくない値が含まれています。'
    }
  },
  signOut: {
    label: 'ログアウト',
    title: '同期せずにログアウトしますか？',
    warning_other:
      '{{count}}件の変更がアカウントに届いていません。この端末に残り、次にログインしたときに同期されます。',
    confirm: 'ログアウトする',
    done: 'ログアウトしました。データはこの端末に残ります。'
  },
  deletion: {
    account: {
      label: 'アカウントを削除',
      title: 'アカウントの削除',
      message: '音域、履歴、リストをサーバーとこの端末から削除します。元には戻せません。',
      confirm: 'すべて削除',
      done: 'アカウントを削除しました'
    },
    phone: {
      label: 'この端末のデータを消去',
      title: 'この端末のデータの消去',
      message:
        '音域、履歴、リストをこの端末から消去します。同期もエクスポートもしていないデータは元に戻せません。',
      confirm: 'すべて消去',
      done: 'データを消去しました'
    },
    subscriptionNotice:
      'プレミアムのサブスクリプションは、App StoreまたはGoogle Playで解約するまで続きます。',
    errors: {
      failed: 'サーバーに接続できなかったため、何も削除していません。オンラインでお試しください。',
      unconfirmed:
        '削除の完了を確認できなかったため、端末のデータは消去していません。オンラインでもう一度お試しください。',
      signedOut: 'ログアウトされたため、何も削除していません。ログインしてからお試しください。',
      storage: '端末のデータを消去しきれませんでした。もう一度お試しください。'
    }
  }
}
