import { useEffect, useState } from 'react'
import { openAppData } from '../data/app-data'
import type { AppContextValue } from '../data/hooks'
import { NewerFormatError } from '../data/storage/local-storage'
import type { Services } from './services'

type OpenState =
  | { status: 'opening' }
  | { status: 'open'; data: AppContextValue }
  | { status: 'failed'; cause: 'storage' | 'newerFormat' }

/** Opens the stores once, and again on `retryOpen`. */
export function useOpenedData(services: Services): OpenState & { retryOpen(): void } {
  const [state, setState] = useState<OpenState>({ status: 'opening' })
  const isOpening = state.status === 'opening'

  useEffect(() => {
    if (!isOpening) return
    openAppData(services).then(
      (data) => setState({ status: 'open', data: { ...data, services } }),
      (error) =>
        setState({
          status: 'failed',
          cause: error instanceof NewerFormatError ? 'newerFormat' : 'storage'
        })
    )
  }, [services, isOpening])

  return { ...state, retryOpen: () => setState({ status: 'opening' }) }
}
