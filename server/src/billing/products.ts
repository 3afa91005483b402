import { PLAN_PRODUCT_IDS } from '@keyhako/core'

const PREMIUM_PRODUCT_IDS: string[] = Object.values(PLAN_PRODUCT_IDS)

export function isPremiumProduct({ productId }: { productId: string }): boolean {
  return PREMIUM_PRODUCT_IDS.includes(productId)
}
