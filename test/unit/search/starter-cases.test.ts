import { createSongSearch } from '@keyhako/core'
import { describe, expect, it } from 'vitest'
import searchCases from '../../shared/cases/search.json'
import { readStarterCatalog } from '../../shared/starter-catalog'

const search = createSongSearch(readStarterCatalog())

describe('search over the starter catalogue', () => {
  it.each(searchCases)('$name: $query', ({ query, inFirstThree }) => {
    expect(search(query, 3)).toContainEqual(expect.objectContaining(inFirstThree))
  })
})
