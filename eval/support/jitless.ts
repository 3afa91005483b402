import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buildSync } from 'esbuild'

/** Bundles `entryPath`, then runs it without a JIT, as a phone's JavaScript engine would. */
export function runWithoutJit(entryPath: string, scriptArguments: string[] = []): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'keyhako-eval-'))
  const bundlePath = join(outputDirectory, 'benchmark.cjs')
  try {
    buildSync({ entryPoints: [entryPath], outfile: bundlePath, bundle: true, platform: 'node' })
    const nodeArguments = ['--jitless', '--expose-gc', bundlePath, ...scriptArguments]
    execFileSync(process.execPath, nodeArguments, { stdio: 'inherit' })
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}
