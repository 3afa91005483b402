import type { BinaryFormat, NonTableFormat } from './table'

const SIGNATURE_LENGTH = 16

const BINARY_SIGNATURES: { format: BinaryFormat; signature: string; offset?: number }[] = [
  { format: 'zip', signature: 'PK\x03\x04' },
  { format: 'zip', signature: '\x1f\x8b' },
  { format: 'xls', signature: '\xd0\xcf\x11\xe0' },
  { format: 'pdf', signature: '%PDF-' },
  { format: 'image', signature: '\x89PNG' },
  { format: 'image', signature: '\xff\xd8\xff' },
  { format: 'image', signature: 'GIF8' },
  { format: 'image', signature: 'WEBPVP8', offset: 8 },
  { format: 'image', signature: 'ftyphei', offset: 4 }
]

const JSON_START = /^(\{\s*["}]|\[\s*(\{|\[\s*["\d]|"[^"\n]*"\s*[,\]]|\]\s*$))/
/** The code fence or comment lines that JSON gains in a chat or a notes app. */
const JSON_PREAMBLE = /^\s*((```|\/\/|#).*[\r\n]\s*){0,10}/
const MARKUP_START = /^\s*<(!doctype|!--|\?xml|html|head|body|meta|table)/i

export function detectBinaryFormat(bytes: Uint8Array): BinaryFormat | null {
  const prefix = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH))
  const match = BINARY_SIGNATURES.find(({ signature, offset }) =>
    prefix.startsWith(signature, offset)
  )
  return match?.format ?? null
}

export function unwrapJson(text: string): string {
  return text.replace(JSON_PREAMBLE, '').trimEnd().replace(/```$/, '')
}

export function detectTextFormat(text: string): NonTableFormat | null {
  if (JSON_START.test(unwrapJson(text))) return 'json'
  return MARKUP_START.test(text) ? 'html' : null
}
