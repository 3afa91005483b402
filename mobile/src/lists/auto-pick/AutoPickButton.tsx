import {
  findSessionPerformance,
  type PickRefusal,
  type PickResult,
  type SongRef
} from '@keyhako/core'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import Shuffle from 'lucide-react-native/icons/shuffle'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSave } from '../../common/use-save'
import { useAppData, useLibrary } from '../../data/hooks'
import { Button } from '../../ui/Button'
import { showToast } from '../../ui/toast/toast'
import { AutoPickSheet } from './AutoPickSheet'

export function AutoPickButton({ sessionDate }: { sessionDate: string }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { autoPick, services } = useAppData()
  const { runWrite } = useSave()
  const [pickedSongRef, setPickedSongRef] = useState<SongRef | null>(null)

  // The sheet hides under Song detail and the paywall. It comes back unless its song was logged there.
  const isFocused = useIsFocused()
  const isPickLogged = useLibrary(
    (library) =>
      pickedSongRef !== null &&
      findSessionPerformance(library, services.clock.getNow(), pickedSongRef) !== undefined
  )
  if (isPickLogged) setPickedSongRef(null)

  function showRefusal(refusal: PickRefusal): void {
    if (refusal === 'limitReached') {
      navigation.navigate('Paywall', { reachedLimit: 'autoPicksPerSession' })
    } else {
      showToast({
        tone: 'info',
        message: t(`lists.pick.refusal.${refusal}`),
        action: { label: t('common.add'), onPress: () => navigation.navigate('AddToMyList') }
      })
    }
  }

  async function showPick(requestPick: () => Promise<PickResult>): Promise<void> {
    const result = await runWrite(requestPick)
    if (result?.outcome === 'picked') setPickedSongRef(result.songRef)
    else if (result) showRefusal(result.outcome)
  }

  return (
    <>
      <Button
        icon={Shuffle}
        label={t('lists.pick.title')}
        onPress={() => showPick(autoPick.openPick)}
      />
      {pickedSongRef && isFocused && (
        <AutoPickSheet
          songRef={pickedSongRef}
          sessionDate={sessionDate}
          onDrawAnother={() => showPick(autoPick.drawAnotherPick)}
          onClose={() => setPickedSongRef(null)}
        />
      )}
    </>
  )
}
