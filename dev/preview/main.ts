import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url'

// React Navigation would replace the page's title with each route's name.
const { title } = document
Object.defineProperty(document, 'title', { get: () => title, set() {} })

// Skia's modules read CanvasKit when they are imported, so the app is imported after it loads.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl })
const { renderPreview } = await import('./render-preview')
renderPreview()
