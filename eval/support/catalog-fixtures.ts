import type { CatalogSong } from '@keyhako/core'
import { toKana, toKatakana } from 'wanakana'
import { createSeededRandom } from '../../dev/seeded-random'
import {
  ENGLISH_WORDS,
  KANJI_WORDS,
  NAME_PARTS,
  PARTICLES,
  SYLLABLES,
  type Word
} from './catalog-vocabulary'

const SONGS_PER_ARTIST = 8
const RANGE_PROBE_COUNT = 280

type Random = () => number

interface Name {
  text: string
  reading: string | null
}

const KATAKANA_SYLLABLES = SYLLABLES.flatMap((syllable) => [
  syllable,
  syllable,
  `${syllable}-`
]).map((romaji) => ({ text: toKatakana(romaji), reading: toKana(romaji) }))

/** Picks early items more often, as real text repeats its common words. */
function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() ** 1.6 * items.length)] as Item
}

function createItems<Item>(
  random: Random,
  minCount: number,
  maxCount: number,
  createItem: () => Item
): Item[] {
  return Array.from(
    { length: minCount + Math.floor(random() * (maxCount - minCount + 1)) },
    createItem
  )
}

function joinWords(words: Word[]): Word {
  return {
    text: words.map((word) => word.text).join(''),
    reading: words.map((word) => word.reading).join('')
  }
}

/** Random syllables stand for the long tail of rare words and names. */
function createLatinWord(random: Random): string {
  const word = createItems(random, 2, 3, () => pickItem(random, SYLLABLES)).join('')
  return word.charAt(0).toUpperCase() + word.slice(1) + pickItem(random, ['', 'l', 'r', 's', 'ck'])
}

function createKatakanaWord(random: Random): Word {
  return joinWords(createItems(random, 3, 6, () => pickItem(random, KATAKANA_SYLLABLES)))
}

function createTitle(random: Random): Name {
  const kind = random()
  if (kind < 0.48) {
    const words = createItems(random, 1, 4, () =>
      random() < 0.8 ? pickItem(random, ENGLISH_WORDS) : createLatinWord(random)
    )
    return { text: words.join(' '), reading: null }
  }
  if (kind < 0.62) return createKatakanaWord(random)
  const { text, reading } = joinWords([
    ...createItems(random, 1, 2, () => pickItem(random, KANJI_WORDS)),
    pickItem(random, PARTICLES),
    random() < 0.8 ? pickItem(random, KANJI_WORDS) : createKatakanaWord(random)
  ])
  return { text, reading: random() < 0.85 ? reading : null }
}

function createArtist(random: Random): Name {
  const kind = random()
  if (kind < 0.3) return joinWords(createItems(random, 3, 4, () => pickItem(random, NAME_PARTS)))
  if (kind < 0.45) return createKatakanaWord(random)
  if (kind < 0.55) return { text: `The ${createLatinWord(random)}`, reading: null }
  const text = createItems(random, 1, 2, () => createLatinWord(random)).join(' ')
  return { text, reading: random() < 0.5 ? createKatakanaWord(random).reading : null }
}

/**
 * Creates a repeatable catalogue of synthetic songs, in a real catalogue's mix of English, kanji
 * and katakana names. The first 280 songs are range probes; 7% of the rest have no range.
 */
export function createSyntheticCatalog(songCount: number, seed = 1): CatalogSong[] {
  const random = createSeededRandom(seed)
  const artists = Array.from({ length: Math.ceil(songCount / SONGS_PER_ARTIST) }, () =>
    createArtist(random)
  )

  return Array.from({ length: songCount }, (_, index) => {
    const title = createTitle(random)
    const artist = pickItem(random, artists)
    const rangeProbe = index < RANGE_PROBE_COUNT
    const hasRange = rangeProbe || random() < 0.93
    const low = 43 + Math.floor(random() * 17)
    const high = low + 12 + Math.floor(random() * 11)
    return {
      id: `synthetic-${index}`,
      title: title.text,
      artist: artist.text,
      titleReading: title.reading,
      artistReading: artist.reading,
      originalLow: hasRange ? low : null,
      originalHigh: hasRange ? high : null,
      falsettoHigh: hasRange && random() < 0.3 ? high + 3 : null,
      rangeProbe,
      genre: title.reading || artist.reading ? 'japanese' : 'western',
      updatedAt: '2026-04-01T00:00:00.000Z',
      deleted: false
    }
  })
}
