import { createContext, useContext } from 'react'
import type { DragController } from './drag-controller'

interface ReorderControls extends DragController {
  openMoveSheet(itemId: string): void
}

export const ReorderContext = createContext<ReorderControls | null>(null)

export function useReorderControls(): ReorderControls {
  const controls = useContext(ReorderContext)
  if (controls === null) throw new Error('useReorderControls was called outside ReorderableList')
  return controls
}
