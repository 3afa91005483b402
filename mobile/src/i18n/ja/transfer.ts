import type { transfer as english } from '../en/transfer'
import type { JapaneseStrings } from '../translation'

export const transfer: JapaneseStrings<typeof english> = {}
