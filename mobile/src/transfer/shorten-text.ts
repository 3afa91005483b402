import { sanitizeText } from '@keyhako/core'

const MAX_SHOWN_LENGTH = 120

/** A cell can hold megabytes, all of which a Text would measure even with `numberOfLines`. */
export function shortenText(text: string): string {
  return text.length > MAX_SHOWN_LENGTH ? `${sanitizeText(text.slice(0, MAX_SHOWN_LENGTH))}…` : text
}
