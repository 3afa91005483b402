import type { SignInAddress } from '@keyhako/core'
import { useState, type ReactElement } from 'react'
import { useAppData } from '../data/hooks'
import { AddressStep } from './AddressStep'
import { CodeStep } from './CodeStep'

export function SignInScreen(): ReactElement {
  const { ownerAddress, status } = useAppData().account.state.getState()
  const [address, setAddress] = useState<SignInAddress | null>(null)
  const [initialText, setInitialText] = useState(status === 'sessionLost' ? ownerAddress! : '')

  function showCodeStep(newAddress: SignInAddress): void {
    setAddress(newAddress)
    setInitialText(newAddress.email ?? newAddress.phone)
  }

  return address ? (
    <CodeStep address={address} onRestart={() => setAddress(null)} />
  ) : (
    <AddressStep initialText={initialText} onContinue={showCodeStep} />
  )
}
