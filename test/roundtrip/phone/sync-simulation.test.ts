import { expect, test } from 'vitest'
import { runSimulation } from '../../../eval/sync-simulation/simulation'
import { setUpPhones } from './sync-support'

const SEEDS = Array.from({ length: 10 }, (_, index) => index + 1)

const fixture = setUpPhones()

test.each(SEEDS)('three phones converge through faults and lose no row: seed %i', async (seed) => {
  await expect(runSimulation(fixture.api, seed)).resolves.toBeUndefined()
})
