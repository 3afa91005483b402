import type { VocalRange } from '@keyhako/core'

export const DEMO_RANGE: VocalRange = { low: 43, high: 68, falsettoHigh: 72 }

export const DEMO_TAGS = ['upbeat', 'melancholy', 'closer', 'warm-up'] as const

export interface RepertoireSong {
  title: string
  /** From 0 to 1: how well the singer does with it. */
  skill: number
  tags: (typeof DEMO_TAGS)[number][]
  /** Not sung in recent months. */
  isRetired?: boolean
}

/** Favourites first. */
export const DEMO_REPERTOIRE: RepertoireSong[] = [
  { title: 'チェリー', skill: 1, tags: ['upbeat', 'warm-up'] },
  { title: 'Lemon', skill: 0.8, tags: ['melancholy'] },
  { title: 'Let It Be', skill: 0.85, tags: ['closer'] },
  { title: 'マリーゴールド', skill: 0.7, tags: ['warm-up'] },
  { title: 'Dancing Queen', skill: 0.55, tags: ['upbeat'] },
  { title: '糸', skill: 0.9, tags: ['melancholy', 'closer'], isRetired: true },
  { title: 'Take on Me', skill: 0.25, tags: ['upbeat'] },
  { title: '水平線', skill: 0.6, tags: ['melancholy'] },
  { title: 'Imagine', skill: 0.9, tags: ['melancholy'], isRetired: true },
  { title: '小さな恋のうた', skill: 0.75, tags: ['upbeat', 'closer'] },
  { title: 'Pretender', skill: 0.35, tags: [] },
  { title: 'Hey Jude', skill: 0.7, tags: ['closer'] },
  { title: 'ドライフラワー', skill: 0.5, tags: ['melancholy'] },
  { title: 'Yesterday', skill: 1, tags: ['melancholy', 'warm-up'] },
  { title: '残酷な天使のテーゼ', skill: 0.8, tags: ['upbeat'] },
  { title: '空も飛べるはず', skill: 1, tags: ['warm-up'] },
  { title: 'Billie Jean', skill: 0.4, tags: ['upbeat'] },
  { title: 'ロビンソン', skill: 0.95, tags: [] }
]

export const DEMO_LIST = [
  { title: 'Lemon', practice: false, note: null },
  { title: 'Pretender', practice: true, note: 'Learn verse two' },
  { title: 'Your Song', practice: false, note: 'For the wedding' },
  { title: '怪獣の花唄', practice: true, note: null },
  { title: 'Hotel California', practice: false, note: null },
  { title: '楓', practice: false, note: null }
]

export const DEMO_MEMOS = [
  'Breathe before the last chorus',
  'Good opener',
  'Bridge was a strain',
  'Start the verse softer',
  'Everyone joined in',
  'Rushed the second verse'
]
