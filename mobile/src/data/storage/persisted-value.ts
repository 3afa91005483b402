import type { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { PERSONAL_PREFIX, type LocalStorage } from './local-storage'
import { createSerialQueue } from './serial-queue'

/** A small object under one key. Its state changes only after the write has succeeded. */
export interface PersistedValue<Value> {
  state: StoreApi<Value>
  updateValue(update: Partial<Value> | ((current: Value) => Partial<Value>)): Promise<void>
  eraseValue(): Promise<void>
}

async function openPersistedValue<Value extends object>(
  storage: LocalStorage,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>
): Promise<PersistedValue<Value>> {
  const storedValue = await storage.readValue(key, schema)
  const state = createStore<Value>(() => storedValue ?? defaultValue)
  const enqueueTask = createSerialQueue()
  return {
    state,
    updateValue: (update) =>
      enqueueTask(async () => {
        const current = state.getState()
        const value = { ...current, ...(typeof update === 'function' ? update(current) : update) }
        await storage.writeValues({ [key]: value })
        state.setState(value, true)
      }),
    eraseValue: () =>
      enqueueTask(async () => {
        await storage.removeValues(key)
        state.setState(defaultValue, true)
      })
  }
}

/** The persisted values that belong to the singer, which are erased together. */
export interface PersonalValues {
  openValue<Value extends object>(
    name: string,
    schema: z.ZodType<Value>,
    defaultValue: NoInfer<Value>
  ): Promise<PersistedValue<Value>>
  eraseValues(): Promise<void>
}

export function createPersonalValues(storage: LocalStorage): PersonalValues {
  const openedValues: Pick<PersistedValue<object>, 'eraseValue'>[] = []
  return {
    async openValue(name, schema, defaultValue) {
      const value = await openPersistedValue(
        storage,
        `${PERSONAL_PREFIX}${name}/value`,
        schema,
        defaultValue
      )
      openedValues.push(value)
      return value
    },
    async eraseValues() {
      await Promise.all(openedValues.map((value) => value.eraseValue()))
    }
  }
}
