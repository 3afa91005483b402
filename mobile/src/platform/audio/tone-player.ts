import { AudioContext } from 'react-native-audio-api'
import type { Clock, TonePlayer } from '../../app/services'
import type { AudioSession } from './audio-session'
import { createToneScheduler } from './tone-scheduler'

// Covers Bluetooth output latency, and keeps the output open between consecutive taps.
const SUSPEND_DELAY_MS = 1000

export function createTonePlayer(session: AudioSession, clock: Clock): TonePlayer {
  let player: TonePlayer | undefined

  return {
    async playNotes(notes) {
      // An AudioContext starts a JavaScript runtime of its own, which launch should not wait for.
      player ??= createContextPlayer(new AudioContext(), session, clock)
      await player.playNotes(notes)
    }
  }
}

function createContextPlayer(
  context: AudioContext,
  session: AudioSession,
  clock: Clock
): TonePlayer {
  const scheduler = createToneScheduler(context)
  let sequenceCount = 0

  async function suspendAfterLastSequence(): Promise<void> {
    sequenceCount -= 1
    if (sequenceCount === 0) await context.suspend()
  }

  function endSequence(): void {
    // A failure leaves a silent output open until the next sequence ends.
    session.release('playback', suspendAfterLastSequence).catch(() => {})
  }

  return {
    playNotes: (notes) =>
      session.acquire('playback', async () => {
        await context.resume()
        const durationSeconds = scheduler.scheduleNotes(notes)
        sequenceCount += 1
        clock.startTimer(durationSeconds * 1000 + SUSPEND_DELAY_MS, endSequence)
      })
  }
}
