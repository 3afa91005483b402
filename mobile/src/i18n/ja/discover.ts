import type { discover as english } from '../en/discover'
import type { JapaneseStrings } from '../translation'

export const discover: JapaneseStrings<typeof english> = {}
