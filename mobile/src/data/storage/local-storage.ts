import { z } from 'zod'
import type { DataServices } from '../../app/services'

/** Raise it with every change to a stored shape, and migrate older versions in `openLocalStorage`. */
const FORMAT_VERSION = 1
const FORMAT_VERSION_KEY = 'format-version'

/** Keys with this prefix hold the singer's data. The others hold caches and the diagnostic log. */
export const PERSONAL_PREFIX = 'personal/'
const QUARANTINE_PREFIX = 'quarantine/'

/** SQLite on older Android versions binds at most 999 values in one statement. */
const KEYS_PER_CALL = 500

export class NewerFormatError extends Error {}

/** JSON values over the key-value storage. A value that cannot be read is moved to quarantine. */
export interface LocalStorage {
  readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>
  /** Reads the values under `prefix` whose keys existed when the storage was opened. */
  readValuesAtLaunch<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Value[]>
  countKeysAtLaunch(prefix: string): number
  /** Writes all of `values` or none. */
  writeValues(values: Record<string, unknown>): Promise<void>
  /** Removes the values under `prefix`, with their quarantined copies. */
  removeValues(prefix: string): Promise<void>
  /** How many values under `prefix` are in quarantine, from this launch or an earlier one. */
  countQuarantined(prefix: string): number
}

/** Rejects with NewerFormatError, having written nothing, if a newer release wrote the data. */
export async function openLocalStorage({ storage, clock }: DataServices): Promise<LocalStorage> {
  const launchKeys = await storage.getAllKeys()
  const listLaunchKeys = (prefix: string): string[] =>
    launchKeys.filter((key) => key.startsWith(prefix))
  let quarantineKeys = listLaunchKeys(QUARANTINE_PREFIX)

  async function readValues<Value>(keys: string[], schema: z.ZodType<Value>): Promise<Value[]> {
    const values: Value[] = []
    for (const batch of splitKeys(keys)) {
      for (const [key, text] of Object.entries(await storage.getMany(batch))) {
        if (text === null) continue
        try {
          values.push(schema.parse(JSON.parse(text)))
        } catch {
          await quarantineValue(key, text)
        }
      }
    }
    return values
  }

  async function quarantineValue(key: string, text: string): Promise<void> {
    const quarantineKey = `${QUARANTINE_PREFIX}${key}/${clock.getNow().getTime()}`
    quarantineKeys.push(quarantineKey)
    try {
      await storage.setMany({ [quarantineKey]: text })
      await storage.removeMany([key])
    } catch {
      // On a full disk the value stays under its own key, and the next launch tries again.
    }
  }

  async function writeValues(values: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])
    await storage.setMany(Object.fromEntries(entries))
  }

  async function removeValues(prefix: string): Promise<void> {
    const isRemoved = (key: string): boolean =>
      key.startsWith(prefix) || key.startsWith(QUARANTINE_PREFIX + prefix)
    for (const batch of splitKeys((await storage.getAllKeys()).filter(isRemoved))) {
      await storage.removeMany(batch)
    }
    quarantineKeys = quarantineKeys.filter((key) => !isRemoved(key))
  }

  const [storedVersion] = await readValues([FORMAT_VERSION_KEY], z.int())
  if (storedVersion === undefined) {
    await writeValues({ [FORMAT_VERSION_KEY]: FORMAT_VERSION })
  } else if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`Stored format ${storedVersion} is newer than ${FORMAT_VERSION}`)
  }

  return {
    readValue: async (key, schema) => (await readValues([key], schema))[0],
    readValuesAtLaunch: (prefix, schema) => readValues(listLaunchKeys(prefix), schema),
    countKeysAtLaunch: (prefix) => listLaunchKeys(prefix).length,
    writeValues,
    removeValues,
    countQuarantined: (prefix) =>
      quarantineKeys.filter((key) => key.startsWith(QUARANTINE_PREFIX + prefix)).length
  }
}

function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL)
  )
}
