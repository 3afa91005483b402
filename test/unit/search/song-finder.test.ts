import { appendSongs, createSongIndex, createSongSearch, searchSongs } from '@keyhako/core'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { createSyntheticCatalog } from '../../../eval/support/catalog-fixtures'
import { createIncrementalIndex } from '../../../mobile/src/data/incremental-index'
import { launchPhone } from '../../shared/phone'

const songs = createSyntheticCatalog(1200)
const songArbitrary = fc.integer({ min: 0, max: songs.length - 1 }).map((row) => songs[row])

describe('an index', () => {
  test('built in slices gives the same results as one built at once', () => {
    const index = createSongIndex([])
    for (let row = 0; row < songs.length; row += 70) appendSongs(index, songs.slice(row, row + 70))
    const searchWholeIndex = createSongSearch(songs)
    fc.assert(
      fc.property(songArbitrary, fc.integer({ min: 1, max: 20 }), ({ title, artist }, length) => {
        const query = `${artist} ${title}`.slice(0, length)
        expect(searchSongs([index], query, 20)).toEqual(searchWholeIndex(query, 20))
      })
    )
  })

  test('gives the same results for a typed query as for a pasted one', () => {
    const searchWhileTyping = createSongSearch(songs)
    fc.assert(
      fc.property(songArbitrary, ({ title, artist }) => {
        const query = `${title} ${artist}`.slice(0, 14)
        for (let end = 1; end < query.length; end += 1) searchWhileTyping(query.slice(0, end), 20)
        expect(searchWhileTyping(query, 20)).toEqual(createSongSearch(songs)(query, 20))
      }),
      { numRuns: 30 }
    )
  })

  test('finds a song appended after the same query found nothing', () => {
    const index = createSongIndex(songs.slice(0, 10))
    const newSong = { ...songs[10], title: 'Xylophone' }
    searchSongs([index], 'xylophone', 1)
    appendSongs(index, [newSong])
    expect(searchSongs([index], 'xylophone', 1)).toEqual([newSong])
  })
})

describe('createIncrementalIndex', () => {
  test('indexes a long list over several slices', () => {
    const { indexNextSlice } = createIncrementalIndex(() => songs, createSongIndex, appendSongs)
    let sliceCount = 0
    while (indexNextSlice()) sliceCount += 1
    expect(sliceCount).toBe(5)
  })

  test('keeps its index when songs are added at the end', () => {
    let currentSongs = songs.slice(0, 10)
    const { getIndex } = createIncrementalIndex(() => currentSongs, createSongIndex, appendSongs)
    const firstIndex = getIndex()
    currentSongs = songs.slice(0, 20)
    expect(getIndex()).toBe(firstIndex)
    expect(firstIndex.songs).toEqual(currentSongs)
  })

  test('holds exactly the current songs after any change', () => {
    let currentSongs = []
    const { getIndex } = createIncrementalIndex(() => currentSongs, createSongIndex, appendSongs)
    fc.assert(
      fc.property(fc.shuffledSubarray(songs.slice(0, 3)), (changedSongs) => {
        currentSongs = changedSongs
        expect(getIndex().songs).toEqual(changedSongs)
      })
    )
  })
})

test('a search made while the catalogue is half indexed finds its last song', async () => {
  const { catalog, songFinder, services } = await launchPhone()
  catalog.state.setState({ songsById: new Map(songs.map((song) => [song.id, song])) })
  songFinder.startIndexing()
  services.clock.advanceTime(1000)
  services.clock.advanceTime(0)

  const { title, artist } = songs.at(-1)
  expect(songFinder.searchSongs(`${title} ${artist}`, 1)).toEqual([songs.at(-1)])
})
