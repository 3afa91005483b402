import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { build } from 'esbuild'
import manifest from './package.json'

const outputDirectory = join(import.meta.dirname, 'dist')

await rm(outputDirectory, { recursive: true, force: true })
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', 'catalog-import': 'src/operator/catalog-import.ts' },
  outdir: outputDirectory,
  // @keyhako/core is not published, so it is bundled, with the packages that only it uses.
  bundle: true,
  external: Object.keys(manifest.dependencies),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info'
})
