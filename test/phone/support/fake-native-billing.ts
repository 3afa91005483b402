import type {
  NativeOffer,
  NativePurchase
} from '../../../mobile/src/platform/billing/NativeBilling'

export interface StoreState {
  offers: NativeOffer[]
  currentPurchases: NativePurchase[]
  unfinishedPurchases: NativePurchase[]
}

export function createFakeNativeBilling(initialState: Partial<StoreState> = {}) {
  const state: StoreState = {
    offers: [],
    currentPurchases: [],
    unfinishedPurchases: [],
    ...initialState
  }
  let changeListener = () => {}
  let isObserving = false

  return {
    state,
    emitPurchasesChanged: () => isObserving && changeListener(),

    getOffers: async (productIds: string[]) =>
      state.offers.filter((offer) => productIds.includes(offer.productId)),
    purchaseProduct: jest.fn(),
    getCurrentPurchases: jest.fn(async () => state.currentPurchases),
    getUnfinishedPurchases: async () => state.unfinishedPurchases,
    finishPurchase: jest.fn(async (purchaseId: string) => {
      state.unfinishedPurchases = state.unfinishedPurchases.filter(({ id }) => id !== purchaseId)
    }),
    syncPurchases: jest.fn(async () => {}),
    observePurchases: () => (isObserving = true),
    onPurchasesChanged: (listener: () => void) => (changeListener = listener)
  }
}
