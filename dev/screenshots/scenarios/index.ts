import { account } from './account'
import type { Scenario } from './driver'
import { emptyStates } from './empty-states'
import { firstLaunch } from './first-launch'
import { logging } from './logging'
import { longTexts } from './long-texts'
import { newerFormat } from './newer-format'
import { noSignal } from './no-signal'
import { offers } from './offers'
import { planning } from './planning'
import { transfer } from './transfer'

export { createDriver, type Scenario } from './driver'

/** Together they stop at every screen, sheet and notable state, in either language. */
export const SCENARIOS: readonly Scenario[] = [
  firstLaunch,
  noSignal,
  emptyStates,
  logging,
  planning,
  offers,
  account,
  transfer,
  longTexts,
  newerFormat
]
