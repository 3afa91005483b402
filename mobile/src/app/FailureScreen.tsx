import type { ReactElement } from 'react'
import { Glow } from '../ui/Glow'
import { FailureMessage, type FailureMessageProps } from './FailureMessage'

/** Replaces the whole app when it cannot open its data, or after a render error outside any screen. */
export function FailureScreen(props: FailureMessageProps): ReactElement {
  return (
    <>
      <Glow />
      <FailureMessage {...props} />
    </>
  )
}
