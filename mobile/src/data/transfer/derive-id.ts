import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid'

/** It must never change: rows imported by earlier releases are recognized by their ids. */
const IMPORT_NAMESPACE = parseUuid('7d1c3f0e-52b6-4a89-9e47-0b8a6c2d91f3')

export function deriveId(name: string): string {
  return createNameBasedUuid(name, IMPORT_NAMESPACE)
}
