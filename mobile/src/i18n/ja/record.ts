import type { record as english } from '../en/record'
import type { JapaneseStrings } from '../translation'

export const record: JapaneseStrings<typeof english> = {
  title: '音域を測定',
  steps: {
    low: {
      position: 'ステップ 1/2',
      instruction: '無理なく出せる、\nいちばん低い音を',
      name: '最低音'
    },
    high: {
      position: 'ステップ 2/2',
      instruction: '地声で出せる、\nいちばん高い音を',
      name: '地声の最高音'
    },
    falsettoHigh: {
      position: '任意',
      instruction: '裏声で出せる、\nいちばん高い音を',
      name: '裏声の最高音'
    }
  },
  hold: '「あー」で2秒間のばしてください。',
  phases: {
    calibrating: '準備中…',
    waiting: '歌ってください',
    holding: 'そのままキープ',
    accepted: 'OK'
  },
  noSteadyNote: '安定した音を聞き取れませんでした。{{hint}}',
  hints: {
    silence: '端末の近くで、少し大きな声で歌ってください。',
    tooQuiet: '一度息をついてから、端末の近くで歌ってください。',
    noise: '音楽を止めるか、静かな場所で試してください。',
    unsteady: 'リングが一周するまで、同じ高さでのばしてください。'
  },
  outOfRange: {
    below: '測定できる最低音（{{limit}}）より低い音です。少し高く歌ってください。',
    above: '測定できる最高音（{{limit}}）より高い音です。少し低く歌ってください。'
  },
  lowAccepted: '最低音は{{note}}でした',
  retry: 'やり直す',
  resume: '再開する',
  backToResult: '結果に戻る',
  removeFalsetto: '裏声の最高音を消す',
  openSettings: '設定を開く',
  privacy: '残るのは音の高さだけです。音声は保存も送信もされません。',
  problems: {
    denied: {
      title: 'マイクがオフです',
      message: '設定で許可するか、手動で入力してください。音声は保存も送信もされません。'
    },
    unavailable: {
      title: 'マイクが見つかりません',
      message: 'マイクを接続してやり直すか、音域を手動で入力してください。'
    },
    failed: {
      title: 'マイクを起動できませんでした',
      message: 'ほかのアプリが使用中かもしれません。閉じてからやり直してください。'
    },
    interrupted: {
      title: '測定が中断されました',
      message: '通話やほかのアプリがマイクを使用しました。ここまでの音は残っています。'
    }
  }
}
