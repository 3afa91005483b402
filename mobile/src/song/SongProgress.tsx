import type { SongHistory } from '@keyhako/core'

export const SongProgress: (props: { history: SongHistory }) => null = () => null
