import { useRef, useState } from 'react'

interface ExclusiveAction {
  runAction(): Promise<void>
  isRunning: boolean
}

/** Ignores calls while the promise of an earlier call is pending, so a double tap acts once. */
export function useExclusiveAction(action: () => unknown): ExclusiveAction {
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false)
  const [isRunning, setIsRunning] = useState(false)

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return
    const result = action()
    if (!(result instanceof Promise)) return

    isRunningRef.current = true
    setIsRunning(true)
    try {
      await result
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }
  return { runAction, isRunning }
}
