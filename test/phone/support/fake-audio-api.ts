// Replaces react-native-audio-api, whose own mock has no audio session and emits no events.

type InterruptionListener = (event: { type: 'began' | 'ended' }) => void

function createAudioState() {
  return {
    category: '',
    isSessionActive: false,
    isObservingInterruptions: false,
    startError: null as string | null,
    interruptionListeners: new Set<InterruptionListener>(),
    recorders: [] as AudioRecorder[],
    contexts: [] as AudioContext[]
  }
}

export const audioState = createAudioState()

export function resetAudioState() {
  Object.assign(audioState, createAudioState())
}

export function emitInterruption(type: 'began' | 'ended') {
  if (!audioState.isObservingInterruptions) return
  for (const listener of audioState.interruptionListeners) listener({ type })
}

export const AudioManager = {
  setAudioSessionOptions({ iosCategory }: { iosCategory: string }) {
    audioState.category = iosCategory
  },
  async setAudioSessionActivity(isActive: boolean) {
    // Like the native module, deactivation is asynchronous and stops any running recorder.
    if (!isActive) {
      await new Promise((resolve) => setImmediate(resolve))
      for (const recorder of audioState.recorders) recorder.state = 'idle'
    }
    audioState.isSessionActive = isActive
  },
  observeAudioInterruptions(focus: string | boolean) {
    audioState.isObservingInterruptions = Boolean(focus)
  },
  addSystemEventListener(_name: 'interruption', listener: InterruptionListener) {
    audioState.interruptionListeners.add(listener)
    return { remove: () => audioState.interruptionListeners.delete(listener) }
  }
}

export class AudioRecorder {
  state: 'idle' | 'recording' | 'paused' = 'idle'
  private audioListener?: (event: object) => void
  private errorListener?: () => void

  constructor() {
    audioState.recorders.push(this)
  }

  isRecording = () => this.state === 'recording'
  isPaused = () => this.state === 'paused'
  onError = (listener: () => void) => (this.errorListener = listener)
  clearOnError = () => (this.errorListener = undefined)
  clearOnAudioReady = () => (this.audioListener = undefined)

  onAudioReady(_format: object, listener: (event: object) => void) {
    this.audioListener = listener
    return { status: 'success' }
  }

  async start() {
    const canRecord = audioState.isSessionActive && audioState.category === 'playAndRecord'
    const message = canRecord ? audioState.startError : 'The session does not allow recording'
    if (message) return { status: 'error', message }
    this.state = 'recording'
    return { status: 'success' }
  }

  async stop() {
    if (this.state === 'idle') return { status: 'error', message: 'The recorder is idle' }
    this.state = 'idle'
    return { status: 'success' }
  }

  emitBuffer(samples: number[], sampleRate: number, numFrames = samples.length) {
    const buffer = { sampleRate, getChannelData: () => Float32Array.from(samples) }
    this.audioListener?.({ buffer, numFrames })
  }

  emitError() {
    this.state = 'idle'
    this.errorListener?.()
  }
}

function createParam() {
  const events: { value: number; time: number }[] = []
  const addEvent = (value: number, time: number) => events.push({ value, time })
  return { value: 1, events, setValueAtTime: addEvent, linearRampToValueAtTime: addEvent }
}

class AudioNode {
  type = ''
  gain = createParam()
  frequency = createParam()
  startTime = NaN
  stopTime = NaN
  output?: AudioNode

  connect = (node: AudioNode) => (this.output = node)
  start = (time: number) => (this.startTime = time)
  stop = (time: number) => (this.stopTime = time)

  getDownstreamNodes(): AudioNode[] {
    return this.output ? [this.output, ...this.output.getDownstreamNodes()] : []
  }
}

export class AudioContext {
  state = 'suspended'
  currentTime = 0
  destination = new AudioNode()
  oscillators: AudioNode[] = []

  constructor() {
    audioState.contexts.push(this)
  }

  resume = async () => (this.state = 'running')
  suspend = async () => (this.state = 'suspended')
  createGain = () => new AudioNode()
  createBiquadFilter = () => new AudioNode()

  createOscillator() {
    const oscillator = new AudioNode()
    this.oscillators.push(oscillator)
    return oscillator
  }
}
