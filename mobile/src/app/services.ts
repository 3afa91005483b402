import type { AsyncStorage } from '@react-native-async-storage/async-storage'

export type Unsubscribe = () => void

/** Everything that touches the outside world. The entry point builds it and passes it to <App>. */
export interface Services extends DataServices {
  microphone: Microphone
  tonePlayer: TonePlayer
  files: Files
  /** Android's back button calls `handler`, instead of navigating, until it is unsubscribed. */
  overrideBackButton(handler: () => void): Unsubscribe
}

/** The services that the stores use. None of them renders, so the stores also run under Node. */
export interface DataServices {
  apiBaseUrl: string
  storage: KeyValueStorage
  tokenStore: TokenStore
  billing: Billing
  device: Device
  clock: Clock
  /** Returns a new lower-case UUID. */
  createId(): string
  /** Returns a uniform number in [0, 1). */
  getRandomNumber(): number
}

/** `setMany` and `removeMany` are atomic. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>

export interface Clock {
  getNow(): Date
  /** Calls `callback` once after `delayMs`. The returned function cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void
}

export interface Device {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[]
  /** An IANA name, such as "Asia/Tokyo". */
  getTimeZone(): string
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe
  addReconnectListener(listener: () => void): Unsubscribe
}

export interface TokenStore {
  readToken(): Promise<string | null>
  writeToken(token: string): Promise<void>
  deleteToken(): Promise<void>
}

export type MicrophonePermission = 'granted' | 'denied' | 'blocked' | 'unavailable'

export interface MicrophoneHandlers {
  /** `sampleRate` is the buffer's own rate. `samples` is valid only during the call. */
  onSamples(samples: Float32Array, sampleRate: number): void
  /** The system took the microphone, for example for a phone call. */
  onInterruption(): void
}

export interface MicrophoneCapture {
  stopCapture(): Promise<void>
}

export interface Microphone {
  requestPermission(): Promise<MicrophonePermission>
  openSettings(): Promise<void>
  /** Rejects if the capture cannot start. */
  startCapture(handlers: MicrophoneHandlers): Promise<MicrophoneCapture>
}

export interface TonePlayer {
  /** Plays MIDI notes in sequence, replacing whatever is still playing. */
  playNotes(notes: readonly number[]): Promise<void>
}

export interface TextFile {
  name: string
  mimeType: string
  /** Saved as UTF-8. */
  text: string
}

export interface PickedFile {
  name: string
  sizeInBytes: number
  readBytes(): Promise<Uint8Array>
}

export interface Files {
  /** Resolves to null if the picker is dismissed. */
  pickFile(): Promise<PickedFile | null>
  saveFile(file: TextFile): Promise<'saved' | 'cancelled'>
  shareText(text: string): Promise<void>
}

export type PlanId = 'monthly' | 'yearly'

export interface BillingPlan {
  id: PlanId
  /** The store's localized price for one period, such as "¥380". */
  displayPrice: string
  /** Null if the plan has no free trial, or this store account has used it. */
  trial: { count: number; unit: 'day' | 'week' | 'month' | 'year' } | null
}

export interface StoreSubscription {
  store: 'apple' | 'google'
  receipt: string
  planId: PlanId
  /** An ISO datetime. Null where the store reports expiry only to the server. */
  expiresAt: string | null
}

export type PurchaseResult =
  { outcome: 'purchased'; subscription: StoreSubscription } | { outcome: 'cancelled' | 'pending' }

/** Every method rejects if the store fails or cannot be reached. */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>
  purchase(planId: PlanId): Promise<PurchaseResult>
  /** May prompt for the store password, so call it only from the Restore button. */
  restore(): Promise<StoreSubscription | null>
  /** The active subscription of this store account, without any prompt. */
  status(): Promise<StoreSubscription | null>
}
