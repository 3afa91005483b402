import type { strip as english } from '../en/strip'
import type { JapaneseStrings } from '../translation'

export const strip: JapaneseStrings<typeof english> = {
  keyboard: '鍵盤',
  you: 'あなた',
  original: '原曲',
  key: 'キー{{key}}',
  range: '{{label}}：{{low}}から{{high}}。',
  rangeWithFalsetto: '{{label}}：{{low}}から{{high}}、裏声は{{falsetto}}まで。',
  hearNote: '{{note}}を聴く',
  notSet: '未設定'
}
