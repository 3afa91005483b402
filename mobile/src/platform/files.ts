import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker'
import { fromByteArray, toByteArray } from 'base64-js'
import { Share } from 'react-native'
import { Dirs, FileSystem } from 'react-native-file-access'
import type { Files, PickedFile, TextFile } from '../app/services'

export const systemFiles: Files = {
  pickFile,
  saveFile,
  async shareText(text) {
    await Share.share({ message: text })
  }
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // No type filter: providers label CSV files with many different MIME types.
    const [{ uri, name, size }] = await pick({ mode: 'import' })
    const metadata =
      name !== null && size !== null ? { filename: name, size } : await FileSystem.stat(uri)
    return {
      name: metadata.filename,
      sizeInBytes: metadata.size,
      readBytes: async () => toByteArray(await FileSystem.readFile(uri, 'base64'))
    }
  } catch (error) {
    if (isCancellation(error)) return null
    throw error
  }
}

async function saveFile({ name, mimeType, text }: TextFile): Promise<'saved' | 'cancelled'> {
  // The system's save dialog copies a file that already exists.
  const temporaryPath = `${Dirs.CacheDir}/${name}`
  // Base64 preserves a leading byte order mark, which conversion to NSString removes.
  await FileSystem.writeFile(temporaryPath, fromByteArray(new TextEncoder().encode(text)), 'base64')
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [`file://${encodeURI(Dirs.CacheDir)}/${encodeURIComponent(name)}`],
      fileName: name,
      mimeType,
      copy: true
    })
    if (error) throw new Error(`saveDocuments failed for ${name}: ${error}`)
    return 'saved'
  } catch (error) {
    if (isCancellation(error)) return 'cancelled'
    throw error
  } finally {
    await FileSystem.unlink(temporaryPath)
  }
}

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
}
