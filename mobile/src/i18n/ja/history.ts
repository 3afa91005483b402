import type { history as english } from '../en/history'
import type { JapaneseStrings } from '../translation'

export const history: JapaneseStrings<typeof english> = {}
