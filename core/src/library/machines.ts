import type { Performance } from '../contract'

const COMMON_MACHINES = ['DAM', 'JOYSOUND']

/** The common machines, then the others that `performances` name. */
export function listMachines(performances: readonly Pick<Performance, 'machine'>[]): string[] {
  const machines = new Set(COMMON_MACHINES)
  for (const { machine } of performances) {
    if (machine) machines.add(machine)
  }
  return Array.from(machines)
}
