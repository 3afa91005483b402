import { NativeModules, Platform } from 'react-native'
import { createAudioSession } from '../../../mobile/src/platform/audio/audio-session'
import { createMicrophone } from '../../../mobile/src/platform/audio/microphone'
import { audioState, emitInterruption, resetAudioState } from '../support/fake-audio-api'

const handlers = { onSamples: jest.fn(), onInterruption: jest.fn() }
let microphone: ReturnType<typeof createMicrophone>

beforeEach(() => {
  resetAudioState()
  microphone = createMicrophone(createAudioSession())
})

async function startCapture() {
  const capture = await microphone.startCapture(handlers)
  return { capture, recorder: audioState.recorders.at(-1)! }
}

describe('permission', () => {
  test.each(['granted', 'denied', 'blocked', 'unavailable'])('reports %s', async (status) => {
    NativeModules.RNPermissions.request.mockResolvedValue(status)

    expect(await microphone.requestPermission()).toBe(status)
  })

  test("requests this platform's microphone permission", async () => {
    await microphone.requestPermission()

    expect(NativeModules.RNPermissions.request).toHaveBeenCalledWith(
      Platform.OS === 'ios' ? 'ios.permission.MICROPHONE' : 'android.permission.RECORD_AUDIO'
    )
  })

  test("opens the app's page in the system settings", async () => {
    await microphone.openSettings()

    expect(NativeModules.RNPermissions.openSettings).toHaveBeenCalledWith('application')
  })
})

describe('samples', () => {
  test("carry each buffer's own rate", async () => {
    const { recorder } = await startCapture()
    recorder.emitBuffer([0], 44_100)
    recorder.emitBuffer([0], 8000)

    expect(handlers.onSamples.mock.calls.map(([, rate]) => rate)).toEqual([44_100, 8000])
  })

  test('end at numFrames', async () => {
    const { recorder } = await startCapture()
    recorder.emitBuffer([0.5, 0.25, 0, 0], 48_000, 2)

    expect(handlers.onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, 0.25), 48_000)
  })

  test('stop as soon as stopCapture is called', async () => {
    const { capture, recorder } = await startCapture()
    const stopPromise = capture.stopCapture()
    recorder.emitBuffer([0], 48_000)
    await stopPromise

    expect(handlers.onSamples).not.toHaveBeenCalled()
  })
})

describe('stopCapture', () => {
  test.each(['recording', 'paused', 'idle'] as const)(
    'releases a recorder that is %s',
    async (state) => {
      const { capture, recorder } = await startCapture()
      recorder.state = state
      await capture.stopCapture()

      expect(recorder.state).toBe('idle')
      expect(audioState).toMatchObject({ isSessionActive: false, isObservingInterruptions: false })
    }
  )

  test('does not stop a capture that starts before it resolves', async () => {
    const first = await startCapture()
    const [, second] = await Promise.all([first.capture.stopCapture(), startCapture()])

    expect(second.recorder.state).toBe('recording')
  })

  test('has no effect when it is repeated', async () => {
    const first = await startCapture()
    await first.capture.stopCapture()
    const second = await startCapture()
    await first.capture.stopCapture()

    expect(second.recorder.state).toBe('recording')
  })
})

describe('a failed start', () => {
  beforeEach(() => {
    audioState.startError = 'Input is busy'
  })

  test("rejects with the recorder's message", async () => {
    await expect(startCapture()).rejects.toThrow('Input is busy')
  })

  test('releases the session and the listeners', async () => {
    await startCapture().catch(() => {})

    expect(audioState.isSessionActive).toBe(false)
    expect(audioState.interruptionListeners.size).toBe(0)
  })

  test('can be retried', async () => {
    await startCapture().catch(() => {})
    audioState.startError = null

    expect((await startCapture()).recorder.state).toBe('recording')
  })
})

describe('onInterruption', () => {
  test('is called when an interruption begins, and not when it ends', async () => {
    await startCapture()
    emitInterruption('began')
    emitInterruption('ended')

    expect(handlers.onInterruption).toHaveBeenCalledTimes(1)
  })

  test('is called when the recorder fails', async () => {
    const { recorder } = await startCapture()
    recorder.emitError()

    expect(handlers.onInterruption).toHaveBeenCalledTimes(1)
  })
})
