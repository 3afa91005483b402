import type { ReactElement } from 'react'
import type { BrowserServices } from '../services/browser-services'
import { ApiSwitch } from './ApiSwitch'
import { BillingControls } from './BillingControls'
import { DemoDataButton } from './DemoDataButton'
import { OutboxNotice } from './OutboxNotice'
import './tools.css'

const hasRoomBesidePhone = matchMedia('(min-width: 980px)').matches

/** The developer's controls beside the phone. In a narrow window they fold into a tab at the top. */
export function PreviewTools({ services }: { services: BrowserServices }): ReactElement {
  return (
    <>
      <OutboxNotice />
      <details open={hasRoomBesidePhone}>
        <summary>Preview tools</summary>
        <p>
          Mail, the app stores and the language model are stand-ins here. Nothing leaves this
          machine.
        </p>
        <DemoDataButton services={services} />
        {import.meta.env.DEV && <ApiSwitch />}
        <BillingControls services={services} />
      </details>
    </>
  )
}
