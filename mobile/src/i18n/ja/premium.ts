import type { premium as english } from '../en/premium'
import type { JapaneseStrings } from '../translation'

export const premium: JapaneseStrings<typeof english> = {}
