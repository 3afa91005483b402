import { findChromium } from '../../../dev/chromium'
import { buildPreview } from '../../../dev/preview/built-preview'
import { findDatabaseUrl } from '../../../dev/server/postgres'
import { runCommand } from '../../../server/src/run-command'

export default async function buildPreviewOnce(project) {
  await runCommand(async () => {
    findChromium()
    await findDatabaseUrl()
  })
  const { outputDirectory, removeBuild } = await buildPreview()
  project.provide('previewDirectory', outputDirectory)
  return removeBuild
}
