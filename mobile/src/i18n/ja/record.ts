import type { record as english } from '../en/record'
import type { JapaneseStrings } from '../translation'

export const record: JapaneseStrings<typeof english> = {}
