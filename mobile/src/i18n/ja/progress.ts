import type { progress as english } from '../en/progress'
import type { JapaneseStrings } from '../translation'

export const progress: JapaneseStrings<typeof english> = { title: '上達の記録' }
