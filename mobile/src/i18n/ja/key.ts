import type { key as english } from '../en/key'
import type { JapaneseStrings } from '../translation'

export const key: JapaneseStrings<typeof english> = {
  label: 'キー',
  unknown: '不明',
  badgeLabel: 'キー{{key}}。{{title}}の詳細',
  source: { planned: '予定', last: '前回', suggested: 'おすすめ' },
  choice: {
    suggested: 'おすすめ {{key}}',
    alternative: 'または {{key}}',
    planned: '予定 {{key}}',
    last: '前回 {{key}}',
    original: '原曲キー {{key}}'
  },
  withOctave: '{{key}}の{{octave}}',
  octave: 'オクターブ',
  sameOctave: 'そのまま',
  octaveLower: 'オク下',
  octavesLower: '{{octaves}}オク下',
  octaveHigher: 'オク上',
  octavesHigher: '{{octaves}}オク上',
  octaveDown: 'オク下',
  octaveUp: 'オク上',
  lower: 'キーを下げる',
  raise: 'キーを上げる',
  choose: 'キー{{key}}。変更する',
  pickerTitle: 'キーとオクターブ'
}
