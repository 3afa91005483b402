import type { Clock } from '../app/services'

export const systemClock: Clock = {
  getNow: () => new Date(),

  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs)
    return () => clearTimeout(timer)
  }
}
