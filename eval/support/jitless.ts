import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buildSync } from 'esbuild'

/** axios probes these globals on import. Reading one loads Node's HTTP parser, which needs a JIT. */
const REMOVE_FETCH_GLOBALS = `for (const name of ['fetch', 'Request', 'Response', 'FormData']) delete globalThis[name];`

/** Bundles `entryPath`, then runs it without a JIT, as a phone's JavaScript engine would. */
export function runWithoutJit(entryPath: string, scriptArguments: string[] = []): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'keyhako-eval-'))
  const bundlePath = join(outputDirectory, 'benchmark.cjs')
  try {
    buildSync({
      entryPoints: [entryPath],
      outfile: bundlePath,
      bundle: true,
      platform: 'node',
      banner: { js: REMOVE_FETCH_GLOBALS }
    })
    const nodeArguments = ['--jitless', '--expose-gc', bundlePath, ...scriptArguments]
    execFileSync(process.execPath, nodeArguments, { stdio: 'inherit' })
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}
