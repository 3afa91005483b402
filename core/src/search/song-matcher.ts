import { getSongIdentity, normalizeName } from '../text'
import { foldText, removeLeadingArticle } from './fold-text'
import { stripMachineSuffix } from './machine-suffix'
import type { SearchableSong } from './song-index'

interface TitleIndex<Song> {
  songs: Song[]
  songsByTitleKey: Map<string, Song[]>
}

/** A credit with the guest's band, as in "feat.HIDE(GReeeeN)", but not with a version after it. */
const GUEST_CREDIT_PATTERN =
  /(?!^)\b(?:feat[. ]|ft\.|featuring )(?:(?! -)[^()[\]~〜])+(?:\((?![^)]*(?:mix|ver|live|edit|acoustic|part))[^)]*\))?/i

/** Folds a title or an artist, without its "feat." credit. */
function foldName(name: string): string {
  const foldedName = foldText(name)
  const mayHaveCredit = foldedName.includes('feat') || foldedName.includes('ft ')
  return mayHaveCredit
    ? foldText(name.normalize('NFKC').replace(GUEST_CREDIT_PATTERN, ''))
    : foldedName
}

function getKey(name: string): string {
  return removeLeadingArticle(foldName(name)).replaceAll(' ', '')
}

function getKeyWithArticle(name: string): string {
  return foldName(name).replaceAll(' ', '')
}

function filterByArtist<Song extends SearchableSong>(songs: Song[], artist: string): Song[] {
  const key = getKey(artist)
  const keyWithArticle = getKeyWithArticle(artist)
  return songs.filter((song) =>
    [song.artist, song.artistReading].some(
      (name) => name && (getKey(name) === key || getKeyWithArticle(name) === keyWithArticle)
    )
  )
}

/** With no artist to confirm it, "One" is not "The One". */
function filterByTitleWithArticle<Song extends SearchableSong>(
  songs: Song[],
  title: string
): Song[] {
  const key = getKeyWithArticle(title)
  return songs.filter((song) =>
    [stripMachineSuffix(song.title), song.titleReading].some(
      (name) => name && getKeyWithArticle(name) === key
    )
  )
}

/** The first of `songs` if all of them are the same song, otherwise null. */
function getUniqueSong<Song extends SearchableSong>(songs: Song[]): Song | null {
  return new Set(songs.map(getSongIdentity)).size === 1 ? (songs[0] ?? null) : null
}

export function createTitleIndex<Song extends SearchableSong>(
  songs: readonly Song[]
): TitleIndex<Song> {
  const index: TitleIndex<Song> = { songs: [], songsByTitleKey: new Map() }
  appendTitles(index, songs)
  return index
}

/** Adds `songs` after those already in `index`, so that a large index can be built in slices. */
export function appendTitles<Song extends SearchableSong>(
  index: TitleIndex<Song>,
  songs: readonly Song[]
): void {
  const addSong = (key: string, song: Song): void => {
    const sameTitleSongs = index.songsByTitleKey.get(key)
    if (sameTitleSongs) sameTitleSongs.push(song)
    else if (key !== '') index.songsByTitleKey.set(key, [song])
  }
  for (const song of songs) {
    index.songs.push(song)
    addSong(getKey(stripMachineSuffix(song.title)), song)
    if (song.titleReading) addSong(getKey(song.titleReading), song)
  }
}

/**
 * Finds the one song that a title and an artist name. It forgives no typo, and returns null where
 * several songs fit equally. With a blank artist, the title must be unique.
 */
export function matchSong<Song extends SearchableSong>(
  index: TitleIndex<Song>,
  labelledTitle: string,
  artist: string
): Song | null {
  const title = stripMachineSuffix(labelledTitle)
  const sameTitleSongs = index.songsByTitleKey.get(getKey(title)) ?? []
  if (artist.trim() === '') {
    return getUniqueSong(filterByTitleWithArticle(sameTitleSongs, title))
  }
  const candidates = filterByArtist(sameTitleSongs, artist)
  const identity = getSongIdentity({ title, artist })
  return (
    candidates.find((song) => getSongIdentity(song) === identity) ??
    getUniqueSong(
      candidates.filter((song) => normalizeName(song.title) === normalizeName(title))
    ) ??
    getUniqueSong(candidates)
  )
}

export function createSongMatcher<Song extends SearchableSong>(
  songs: readonly Song[]
): (title: string, artist: string) => Song | null {
  const index = createTitleIndex(songs)
  return (title, artist) => matchSong(index, title, artist)
}
