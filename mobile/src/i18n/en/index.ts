import { account } from './account'
import { common } from './common'
import { discover } from './discover'
import { history } from './history'
import { key } from './key'
import { lists } from './lists'
import { log } from './log'
import { premium } from './premium'
import { profile } from './profile'
import { progress } from './progress'
import { range } from './range'
import { record } from './record'
import { song } from './song'
import { strip } from './strip'
import { transfer } from './transfer'

export const en = {
  account,
  common,
  discover,
  history,
  key,
  lists,
  log,
  premium,
  profile,
  progress,
  range,
  record,
  song,
  strip,
  transfer
}
