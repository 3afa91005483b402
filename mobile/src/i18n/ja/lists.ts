import type { lists as english } from '../en/lists'
import type { JapaneseStrings } from '../translation'

export const lists: JapaneseStrings<typeof english> = {}
