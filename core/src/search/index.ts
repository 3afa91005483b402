export { stripMachineSuffix } from './machine-suffix'
export { createSongSearch, searchSongs } from './search-songs'
export { createSongIndex, type SearchableSong, type SongIndex } from './song-index'
export { createSongMatcher } from './song-matcher'
