import { createRoot } from 'react-dom/client'
import { App } from '../../mobile/src/app/App'
import { createBrowserServices } from './services/browser-services'
import { PreviewTools } from './tools/PreviewTools'

/** In a browser without WebGL each Skia canvas throws, and the app shows its figures without it. */
function logCaughtError(error: unknown): void {
  if (!String(error).includes('Could not create a WebGL context')) console.error(error)
}

export function renderPreview(): void {
  const services = createBrowserServices()
  createRoot(document.getElementById('app')!, { onCaughtError: logCaughtError }).render(
    <App services={services} />
  )
  createRoot(document.getElementById('preview-tools')!).render(<PreviewTools services={services} />)
}
