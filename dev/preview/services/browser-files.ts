import type { Files, PickedFile } from '../../../mobile/src/app/services'

function describeFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeInBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer())
  }
}

export const browserFiles: Files = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' })
      input.onchange = () => resolve(input.files?.[0] ? describeFile(input.files[0]) : null)
      input.oncancel = () => resolve(null)
      input.click()
    }),

  async saveFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
    Object.assign(document.createElement('a'), { href, download: name }).click()
    URL.revokeObjectURL(href)
    return 'saved'
  },

  shareText: (text) => navigator.clipboard.writeText(text)
}
