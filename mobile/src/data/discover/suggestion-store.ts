import {
  advanceAiUsage,
  aiSuggestionSchema,
  buildSuggestionRequest,
  countRemainingAiRefreshes,
  getPlanLimits,
  hasAccountPremium,
  suggestionResponseSchema,
  type AccountFields,
  type AiSuggestion,
  type Language,
  type SuggestionResponse
} from '@keyhako/core'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AccountStore } from '../account/account-store'
import { RequestError } from '../api-client'
import type { BaseStores } from '../base-stores'
import type { PremiumStore } from '../premium/premium-store'
import { createSuggestionFailure, type SuggestionFailure } from './suggestion-failure'

export interface SuggestionState {
  /** Whether the signed-in singer has agreed to send their songs to the model. */
  hasConsent: boolean
  /** The signed-in singer's last batch. */
  suggestions: readonly AiSuggestion[]
  isRefreshing: boolean
  /** Why the last refresh failed. */
  failure: SuggestionFailure | null
}

/** What the singer must do before a refresh can go ahead. */
export type RefreshRequirement = 'signIn' | 'consent' | 'premium'

/** The methods reject only if the phone's storage fails. */
export interface SuggestionStore {
  state: StoreApi<SuggestionState>
  setConsent(hasConsent: boolean): Promise<void>
  /** Resolves to an unmet requirement, or to null. The batch or the failure goes to the state. */
  refreshSuggestions(language: Language): Promise<RefreshRequirement | null>
  clearFailure(): void
}

const storedValueSchema = z.object({
  /** The account that the other fields belong to. */
  accountId: z.string().nullable(),
  hasConsent: z.boolean(),
  suggestions: z.array(aiSuggestionSchema)
})
type StoredValue = z.infer<typeof storedValueSchema>

const EMPTY_VALUE: StoredValue = { accountId: null, hasConsent: false, suggestions: [] }

export async function openSuggestionStore(
  {
    services: { clock, device },
    personalValues,
    api,
    diagnostics,
    libraryStore,
    catalog
  }: BaseStores,
  account: AccountStore,
  premium: PremiumStore
): Promise<SuggestionStore> {
  const stored = await personalValues.openValue('suggestions', storedValueSchema, EMPTY_VALUE)
  const getAccount = (): AccountFields | null => account.state.getState().signedInAccount
  const state = createStore<SuggestionState>(() => ({
    ...readOwnValue(),
    isRefreshing: false,
    failure: null
  }))

  function readOwnValue(): Omit<StoredValue, 'accountId'> {
    const { hasConsent, suggestions } = selectValue(stored.state.getState(), getAccount()?.id)
    return { hasConsent, suggestions }
  }

  function saveValue(accountId: string, fields: Partial<StoredValue>): Promise<void> {
    return stored.updateValue((value) => ({
      ...selectValue(value, accountId),
      ...fields,
      accountId
    }))
  }

  function fetchSuggestions(language: Language): Promise<SuggestionResponse> {
    const body = buildSuggestionRequest(
      libraryStore.state.getState().library,
      catalog.state.getState().songsById,
      { timeZone: device.getTimeZone(), language }
    )
    return api.fetchJson(
      { method: 'POST', path: '/ai/suggestions', body },
      suggestionResponseSchema
    )
  }

  /** The quota may have been spent on another phone, and the subscription refunded since a sync. */
  async function saveSpentQuota(singer: AccountFields, isPremiumQuota: boolean): Promise<void> {
    const now = clock.getNow()
    const { aiDay } = advanceAiUsage(singer, now, device.getTimeZone())
    const hasLostPremium = !isPremiumQuota && hasAccountPremium(singer, now)
    await account.updateAccountFields({
      aiDay,
      aiUsedToday: getPlanLimits(isPremiumQuota).aiRefreshesPerDay,
      ...(hasLostPremium && { premium: false, premiumUntil: null })
    })
  }

  async function handleRequestError(
    singer: AccountFields,
    error: RequestError
  ): Promise<RefreshRequirement | null> {
    diagnostics.logError('suggestions.refresh', error)
    if (getAccount()?.id !== singer.id) return null
    if (error.code === 'premium_quota_exceeded') await saveSpentQuota(singer, true)
    if (error.code === 'free_quota_exceeded') {
      await saveSpentQuota(singer, false)
      if (!premium.state.getState().isPremium) return 'premium'
    }
    state.setState({ failure: createSuggestionFailure(error, clock.getNow()) })
    return null
  }

  async function runRefresh(language: Language): Promise<RefreshRequirement | null> {
    // The server applies the free quota until it has the receipt.
    if (premium.state.getState().isPremium && !hasAccountPremium(getAccount(), clock.getNow())) {
      await premium.checkSubscription()
    }

    const singer = getAccount()
    if (!singer) return 'signIn'
    const { isPremium } = premium.state.getState()
    const remainingCount = countRemainingAiRefreshes(
      singer,
      isPremium,
      clock.getNow(),
      device.getTimeZone()
    )
    if (!isPremium && remainingCount === 0) return 'premium'
    if (!state.getState().hasConsent) return 'consent'

    try {
      const { suggestions, aiDay, aiUsedToday } = await fetchSuggestions(language)
      if (getAccount()?.id !== singer.id) return null
      await account.updateAccountFields({ aiDay, aiUsedToday })
      await saveValue(singer.id, { suggestions })
      return null
    } catch (error) {
      if (error instanceof RequestError) return handleRequestError(singer, error)
      throw error
    }
  }

  stored.state.subscribe(() => state.setState(readOwnValue()))
  account.state.subscribe((current, previous) => {
    if (current.signedInAccount?.id === previous.signedInAccount?.id) return
    state.setState({ ...readOwnValue(), failure: null })
  })

  return {
    state,
    async setConsent(hasConsent) {
      const singer = getAccount()
      if (singer) await saveValue(singer.id, { hasConsent })
    },
    async refreshSuggestions(language) {
      if (state.getState().isRefreshing) return null
      state.setState({ isRefreshing: true, failure: null })
      return runRefresh(language).finally(() => state.setState({ isRefreshing: false }))
    },
    clearFailure: () => state.setState({ failure: null })
  }
}

function selectValue(value: StoredValue, accountId: string | undefined): StoredValue {
  return value.accountId === accountId ? value : EMPTY_VALUE
}
