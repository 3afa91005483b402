import { getSessionPicks } from '@keyhako/core'
import { useStore } from 'zustand'
import { useAppData } from '../../data/hooks'

export function usePickCount(sessionDate: string): number {
  const { autoPick } = useAppData()
  return useStore(autoPick.state, (picks) => getSessionPicks(picks, sessionDate).pickCount)
}
