import type {
  Microphone,
  MicrophoneCapture,
  MicrophoneHandlers,
  MicrophonePermission
} from '../../../mobile/src/app/services'

/** The browser's voice processing removes a held note as if it were noise. */
const RAW_AUDIO = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false }
}

const PROCESSOR_NAME = 'sample-forwarder'
const PROCESSOR_SOURCE = `
  registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    process([[samples]]) {
      if (samples) this.port.postMessage(samples)
      return true
    }
  })`

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop())
}

async function requestPermission(): Promise<MicrophonePermission> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(RAW_AUDIO))
    return 'granted'
  } catch (error) {
    // A machine with no microphone answers NotFoundError even where permission is denied.
    const { state } = await navigator.permissions.query({ name: 'microphone' })
    return state === 'denied' || (error as Error).name === 'NotAllowedError'
      ? 'denied'
      : 'unavailable'
  }
}

async function startCapture({
  onSamples,
  onInterruption
}: MicrophoneHandlers): Promise<MicrophoneCapture> {
  const context = new AudioContext()
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`
  )
  const forwarder = new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 })
  forwarder.port.onmessage = (event: MessageEvent<Float32Array>) =>
    onSamples(event.data, context.sampleRate)

  const stream = await navigator.mediaDevices.getUserMedia(RAW_AUDIO)
  stream.getTracks().forEach((track) => track.addEventListener('ended', onInterruption))
  context.createMediaStreamSource(stream).connect(forwarder)

  return {
    async stopCapture() {
      stopStream(stream)
      await context.close()
    }
  }
}

export const browserMicrophone: Microphone = {
  requestPermission,
  startCapture,
  openSettings: async () =>
    alert("Allow the microphone in this site's settings, beside the address bar.")
}
