import type { ReactElement } from 'react'
import { KeyboardStrip, type KeyboardStripProps } from '../ui/keyboard/KeyboardStrip'
import { useNoteFormatter } from './use-note-formatter'
import { useNotePlayer } from './use-note-player'

/** The keyboard strip with the singer's note names. A tap on a key plays its note. */
export function RangeStrip(
  props: Omit<KeyboardStripProps, 'formatNote' | 'onPressNote'>
): ReactElement {
  return <KeyboardStrip {...props} formatNote={useNoteFormatter()} onPressNote={useNotePlayer()} />
}
