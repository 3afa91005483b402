import { MIN_QUICK_SETUP_SONGS, listProbeSongs, rangeFromSongs } from '@keyhako/core'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../app/routes'
import { RangeCard } from '../common/RangeCard'
import { useCatalogSongs } from '../common/use-catalog-songs'
import { useDiscardGuard } from '../common/use-discard-guard'
import { useSaveRange } from '../common/use-save-range'
import { Button } from '../ui/Button'
import { ErrorText } from '../ui/ErrorText'
import { Screen } from '../ui/Screen'
import { SearchField } from '../ui/SearchField'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { useIsKeyboardVisible } from '../ui/use-is-keyboard-visible'
import { useSheet } from '../ui/use-sheet'
import { useFitsHeight } from '../ui/use-window-fit'
import { ProbeSongList } from './ProbeSongList'
import { ProbeSongsUnavailable } from './ProbeSongsUnavailable'
import { QuickSetupResultSheet } from './QuickSetupResultSheet'

/** On a shorter window the running result would leave too little room for the songs. */
const MIN_HEIGHT_FOR_PREVIEW = 660

export function QuickSetupScreen({ navigation }: ScreenProps<'QuickSetup'>): ReactElement {
  const { t } = useTranslation()
  const catalogSongs = useCatalogSongs()
  const probeSongs = useMemo(() => listProbeSongs(catalogSongs), [catalogSongs])
  const [query, setQuery] = useState('')
  const [tickedIds, setTickedIds] = useState<readonly string[]>([])
  const [hasTriedTooEarly, setHasTriedTooEarly] = useState(false)
  const resultSheet = useSheet()
  const { discardSheet, allowLeaving } = useDiscardGuard(tickedIds.length >= MIN_QUICK_SETUP_SONGS)
  const saveRange = useSaveRange(allowLeaving)
  const isKeyboardVisible = useIsKeyboardVisible()
  const hasRoomForPreview = useFitsHeight(MIN_HEIGHT_FOR_PREVIEW) && !isKeyboardVisible

  const toggleSong = useCallback((songId: string) => {
    setTickedIds((ids) =>
      ids.includes(songId) ? ids.filter((id) => id !== songId) : [...ids, songId]
    )
  }, [])

  const title = <StackHeader title={t('range.setup.quick')} />
  if (probeSongs.length === 0) {
    return (
      <Screen header={title}>
        <ProbeSongsUnavailable onEnterManually={() => navigation.replace('ManualRange')} />
      </Screen>
    )
  }

  const tickedSongs = probeSongs.filter((song) => tickedIds.includes(song.id))
  const range = tickedSongs.length >= MIN_QUICK_SETUP_SONGS ? rangeFromSongs(tickedSongs) : null

  return (
    <Screen
      header={
        <>
          {title}
          {!isKeyboardVisible && <Text color="textSecondary">{t('range.quick.instruction')}</Text>}
          <SearchField
            placeholder={t('range.quick.search', { count: probeSongs.length })}
            onChangeQuery={setQuery}
          />
        </>
      }
      footer={
        <>
          {range && hasRoomForPreview && (
            <RangeCard isCompact title={t('range.quick.soFar')} range={range} />
          )}
          {!range && hasTriedTooEarly && (
            <ErrorText>{t('range.quick.tooFew', { minimum: MIN_QUICK_SETUP_SONGS })}</ErrorText>
          )}
          <Button
            label={t('range.quick.done', { ticked: tickedSongs.length })}
            onPress={range ? resultSheet.openSheet : () => setHasTriedTooEarly(true)}
          />
        </>
      }
    >
      <ProbeSongList
        songs={probeSongs}
        query={query}
        tickedIds={tickedIds}
        onToggleSong={toggleSong}
      />
      {resultSheet.isOpen && range && (
        <QuickSetupResultSheet
          range={range}
          tickedCount={tickedSongs.length}
          onSave={() => {
            resultSheet.closeSheet()
            return saveRange(range, 'quick')
          }}
          onClose={resultSheet.closeSheet}
        />
      )}
      {discardSheet}
    </Screen>
  )
}
