import { NativeModules, Share } from 'react-native'
import { systemFiles } from '../../../mobile/src/platform/files'

const { FileAccess, RNDocumentPicker } = NativeModules
const CANCELLATION = { code: 'OPERATION_CANCELED' }

describe('pickFile', () => {
  const DOCUMENT = { uri: 'content://documents/1', name: '履歴.csv', size: 3, type: 'text/csv' }

  test('returns the name and size without reading the file', async () => {
    RNDocumentPicker.pick.mockResolvedValue([DOCUMENT])

    expect(await systemFiles.pickFile()).toMatchObject({ name: '履歴.csv', sizeInBytes: 3 })
    expect(FileAccess.readFile).not.toHaveBeenCalled()
  })

  test('reads bytes that are not valid UTF-8', async () => {
    const bytes = Uint8Array.of(0x8b, 0xc8, 0xff)
    RNDocumentPicker.pick.mockResolvedValue([DOCUMENT])
    FileAccess.readFile.mockImplementation(async (_uri, encoding) =>
      Buffer.from(bytes).toString(encoding)
    )
    const file = await systemFiles.pickFile()

    expect(await file!.readBytes()).toEqual(bytes)
  })

  test('asks the file system for a size that the picker omits', async () => {
    RNDocumentPicker.pick.mockResolvedValue([{ ...DOCUMENT, size: null }])
    FileAccess.stat.mockResolvedValue({ filename: '履歴.csv', size: 512 })

    expect(await systemFiles.pickFile()).toMatchObject({ sizeInBytes: 512 })
  })

  test('returns null if the picker is dismissed', async () => {
    RNDocumentPicker.pick.mockRejectedValue(CANCELLATION)

    expect(await systemFiles.pickFile()).toBeNull()
  })

  test('rejects if the picker fails', async () => {
    RNDocumentPicker.pick.mockRejectedValue(new Error('No presenter'))

    await expect(systemFiles.pickFile()).rejects.toThrow('No presenter')
  })
})

describe('saveFile', () => {
  const FILE = { name: 'history #1.csv', mimeType: 'text/csv', text: '\uFEFF曲' }

  beforeEach(() => {
    RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: null }])
  })

  test('writes UTF-8 with the byte order mark intact', async () => {
    await systemFiles.saveFile(FILE)
    const [, data, encoding] = FileAccess.writeFile.mock.lastCall

    expect(Buffer.from(data, encoding).toString('hex')).toBe('efbbbfe69bb2')
  })

  test('saves from a percent-encoded file URI', async () => {
    expect(await systemFiles.saveFile(FILE)).toBe('saved')
    expect(RNDocumentPicker.writeDocuments).toHaveBeenCalledWith(
      expect.objectContaining({ sourceUris: ['file:///app%20data/cache/history%20%231.csv'] })
    )
  })

  test('reports a dismissed dialog', async () => {
    RNDocumentPicker.writeDocuments.mockRejectedValue(CANCELLATION)

    expect(await systemFiles.saveFile(FILE)).toBe('cancelled')
  })

  test('rejects if the destination cannot be written', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: 'No space left' }])

    await expect(systemFiles.saveFile(FILE)).rejects.toThrow('No space left')
  })

  test('deletes the temporary file, also after a failure', async () => {
    RNDocumentPicker.writeDocuments.mockRejectedValue(new Error('No presenter'))
    await systemFiles.saveFile(FILE).catch(() => {})

    expect(FileAccess.unlink).toHaveBeenCalledWith('/app data/cache/history #1.csv')
  })
})

test('shareText opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await systemFiles.shareText('1. Lemon −3')

  expect(share).toHaveBeenCalledWith({ message: '1. Lemon −3' })
})
