import type { account as english } from '../en/account'
import type { JapaneseStrings } from '../translation'

export const account: JapaneseStrings<typeof english> = {}
