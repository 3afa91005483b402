import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import type { MicrophoneHandlers, MicrophonePermission } from '../app/services'
import { useAppData } from '../data/hooks'

export type MicrophoneProblem = Exclude<MicrophonePermission, 'granted'> | 'failed' | 'interrupted'

type MicrophoneStatus = 'requesting' | 'granted' | MicrophoneProblem

export interface MicrophoneControl {
  problem: MicrophoneProblem | null
  retryMicrophone(): void
  openSettings(): void
}

/** Asks for permission, then captures while `isEnabled` and the screen is focused and in the foreground. */
export function useMicrophone(
  isEnabled: boolean,
  createSampleHandler: () => MicrophoneHandlers['onSamples']
): MicrophoneControl {
  const { services, diagnostics } = useAppData()
  const { microphone, device } = services
  const [status, setStatus] = useState<MicrophoneStatus>('requesting')
  const [isForeground, setIsForeground] = useState(true)
  const isInSettingsRef = useRef(false)
  const shouldCapture = useIsFocused() && isForeground && isEnabled && status === 'granted'
  const createHandler = useEffectEvent(createSampleHandler)

  const reportFailure = useEffectEvent((error: unknown) => {
    diagnostics.logError('microphone', error)
    setStatus('failed')
  })

  useEffect(() => {
    if (status === 'requesting')
      microphone.requestPermission().then(setStatus, (error) => reportFailure(error))
  }, [microphone, status])

  // Android's permission prompt also leaves the foreground, so asking on every return would loop.
  useEffect(
    () =>
      device.addForegroundListener((isNowForeground) => {
        setIsForeground(isNowForeground)
        if (!isNowForeground || !isInSettingsRef.current) return
        isInSettingsRef.current = false
        setStatus('requesting')
      }),
    [device]
  )

  useEffect(() => {
    if (!shouldCapture) return
    let isCurrent = true
    const handleSamples = createHandler()
    const capture = microphone.startCapture({
      onSamples(samples, sampleRate) {
        try {
          if (isCurrent) handleSamples(samples, sampleRate)
        } catch (error) {
          reportFailure(error)
        }
      },
      onInterruption: () => isCurrent && setStatus('interrupted')
    })
    capture.catch((error) => isCurrent && reportFailure(error))

    return () => {
      isCurrent = false
      capture
        .then((started) => started.stopCapture())
        .catch((error) => diagnostics.logError('microphone', error))
    }
  }, [microphone, diagnostics, shouldCapture])

  return {
    problem: status === 'requesting' || status === 'granted' ? null : status,
    retryMicrophone: () => setStatus('requesting'),
    openSettings() {
      isInSettingsRef.current = true
      microphone.openSettings().catch((error) => diagnostics.logError('microphone', error))
    }
  }
}
