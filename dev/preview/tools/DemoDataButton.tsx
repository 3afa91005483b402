import { useActionState, type ReactElement } from 'react'
import { openBaseStores } from '../../../mobile/src/data/base-stores'
import { loadDemoData } from '../../demo/load-demo-data'
import type { BrowserServices } from '../services/browser-services'

export function DemoDataButton({ services }: { services: BrowserServices }): ReactElement {
  const [failure, submitForm, isLoading] = useActionState(async (): Promise<string | null> => {
    try {
      await loadDemoData(await openBaseStores(services))
    } catch (error) {
      return (error as Error).message
    }
    // The running app has its own stores, and reads storage only at launch.
    location.reload()
    return null
  }, null)

  return (
    <form action={submitForm}>
      <button disabled={isLoading}>Load a year of demo data</button>
      {failure && <p role="alert">{failure}</p>}
    </form>
  )
}
