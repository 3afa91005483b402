import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { build, mergeConfig, preview } from 'vite'
import { createPreviewConfig } from './vite-config'

export interface PreviewBuild {
  outputDirectory: string
  removeBuild(): void
}

export interface PreviewServer {
  url: string
  stopServer(): Promise<void>
}

/** Makes a production build of the preview, for tests, screenshots and benchmarks. */
export async function buildPreview(): Promise<PreviewBuild> {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'keyhako-preview-'))
  // Vite picks React's build by NODE_ENV, which a test runner sets to "test".
  const { NODE_ENV = 'development' } = process.env
  process.env.NODE_ENV = 'production'
  try {
    await build(
      mergeConfig(createPreviewConfig(), { logLevel: 'error', build: { outDir: outputDirectory } })
    )
  } finally {
    process.env.NODE_ENV = NODE_ENV
  }
  return { outputDirectory, removeBuild: () => rmSync(outputDirectory, { recursive: true }) }
}

/** Serves a build on a free loopback port. */
export async function servePreview(
  outputDirectory: string,
  apiUrl: string
): Promise<PreviewServer> {
  const overrides = {
    logLevel: 'silent',
    build: { outDir: outputDirectory },
    // The header stops Vite from compressing 10 MB of assets again for every page load.
    preview: { host: '127.0.0.1', port: 0, headers: { 'Content-Encoding': 'identity' } }
  }
  const server = await preview(mergeConfig(createPreviewConfig(apiUrl), overrides))
  return { url: server.resolvedUrls!.local[0]!, stopServer: () => server.close() }
}
