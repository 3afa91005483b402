import { MAX_KEY_SHIFT, MAX_OCTAVE_SHIFT } from '../../contract'
import type { ParsedCell } from './cell'

interface Transposition {
  keyShift: number
  octaveShift: number
}

const OCTAVE = '(?:オクターブ|オク|oct(?:aves?|\\.)?)'
const OCTAVE_PHRASE = new RegExp(
  [
    // The 1 of "+1オク下" is the key; the 1 of "1オク下" counts octaves.
    `(?:(?<![-+#♯♭b↑↓])[12]|an|one)?${OCTAVE}(?:[下上]げ?|down|up|lower|higher|[↓↑])`,
    `(?:[-+]\\d|(?:down|up)(?:\\d|an|one)?)${OCTAVE}(?![a-zタ下上↓↑])`,
    '8v[ab]'
  ].join('|')
)
const DOWNWARD = /[-♭b↓下]|down|lower|flat|マイナス|ダウン/
const DIRECTION =
  '(?:[-+#♯♭b↑↓]|[下上]げ?|down|up|lower|higher|flat|sharp|マイナス|プラス|ダウン|アップ)'
const SIGNED_NUMBER = new RegExp(`^(?:${DIRECTION}?\\d+|\\d+${DIRECTION})$`)
const ORIGINAL_KEY =
  /^0?(?:原曲?|原調|標準|オリジナル|そのまま|変更なし|orig(?:inal|\.)?|same|nochange|standard|default|(?:±|\+\/?-)0)/
const FILLER = /キー|key|semitones?|half-?steps?|st$|半音|[つ個る]|[.,]0+$/g
const OCTAVE_FILLER = new RegExp(`${OCTAVE}|an |[.,]0+$| `, 'g')
const CONNECTOR = /[ので&()]|[,、・/](?!\d)|and/g

/** Parses normalized text such as "-2", "♭3", "原曲", "down 2" or "+4のオク下". */
export function parseKey(text: string): ParsedCell<Transposition> {
  // Accountants write −2 as "(2)"; other people mean +2.
  if (/^\([1-9]\)$/.test(text)) return { problem: 'unreadable' }

  const compactText = text.replace(/ /g, '').replace(/^半音/, '1')
  const octavePhrase = OCTAVE_PHRASE.exec(compactText)?.[0] ?? ''
  const keyText = compactText.replace(octavePhrase, '').replace(FILLER, '').replace(CONNECTOR, '')
  if (keyText === '' && octavePhrase === '') return { problem: 'unreadable' }

  const shiftText = keyText.replace(ORIGINAL_KEY, '').replace(/^±0$/, '')
  if (shiftText !== '' && !SIGNED_NUMBER.test(shiftText)) return { problem: 'unreadable' }

  const keyShift = shiftText === '' ? 0 : parseShift(shiftText)
  const octaveShift = octavePhrase === '' ? 0 : parseShift(octavePhrase.replace('8v', ''))
  if (Math.abs(keyShift) > MAX_KEY_SHIFT || Math.abs(octaveShift) > MAX_OCTAVE_SHIFT) {
    return { problem: 'outOfRange' }
  }
  return { value: { keyShift, octaveShift } }
}

/** Parses the normalized text of an octave column: "-1", "下" or "オク下". */
export function parseOctave(text: string): ParsedCell<number> {
  const shiftText = text.replace(OCTAVE_FILLER, '')
  if (!SIGNED_NUMBER.test(shiftText) && !/^([下上]げ?|down|up|lower|higher)$/.test(shiftText)) {
    return { problem: 'unreadable' }
  }
  const octaveShift = parseShift(shiftText)
  return Math.abs(octaveShift) > MAX_OCTAVE_SHIFT
    ? { problem: 'outOfRange' }
    : { value: octaveShift }
}

/** A direction with no number is one step. */
function parseShift(text: string): number {
  const stepCount = Number(/\d+/.exec(text)?.[0] ?? 1)
  return stepCount > 0 && DOWNWARD.test(text) ? -stepCount : stepCount
}
