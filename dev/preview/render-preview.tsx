import { createRoot } from 'react-dom/client'
import { App } from '../../mobile/src/app/App'
import { createBrowserServices } from './services/browser-services'
import { PreviewTools } from './tools/PreviewTools'

export function renderPreview(): void {
  const services = createBrowserServices()
  createRoot(document.getElementById('app')!).render(<App services={services} />)
  createRoot(document.getElementById('preview-tools')!).render(<PreviewTools services={services} />)
}
