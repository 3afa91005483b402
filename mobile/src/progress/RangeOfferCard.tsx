import { planAdjustRange, type RangeOffer } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RangeStrip } from '../common/RangeStrip'
import { useNoteFormatter } from '../common/use-note-formatter'
import { useSave } from '../common/use-save'
import { useAppData } from '../data/hooks'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Columns } from '../ui/Columns'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'

export function RangeOfferCard({ offer }: { offer: RangeOffer }): ReactElement {
  const { change, edge, currentNote, offeredNote, currentRange, songs } = offer
  const { t } = useTranslation()
  const { rangeOffers } = useAppData()
  const { saveRows, runWrite } = useSave()
  const formatNote = useNoteFormatter()

  return (
    <Card>
      <View style={styles.text}>
        <Text role="heading" variant="strong">
          {t(`progress.offer.${change}.${edge}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`progress.offer.${change}.evidence`, {
            songCount: songs.length,
            note: formatNote(offer.reachedNote)
          })}
        </Text>
        <Text variant="label" numberOfLines={3}>
          {songs.map((song) => song.title).join(' · ')}
        </Text>
      </View>
      <RangeStrip
        highlightedRange={currentRange}
        bands={[
          {
            label: t(`progress.offer.${change}.band`),
            range: offer.evidenceRange,
            color: 'accent'
          },
          { label: t('strip.you'), range: currentRange, color: 'voice' }
        ]}
      />
      <Columns isStackedWhenNarrow>
        <Button
          label={t(offeredNote > currentNote ? 'progress.offer.raise' : 'progress.offer.lower', {
            note: formatNote(offeredNote)
          })}
          onPress={() =>
            saveRows((context) => planAdjustRange(context, offer.offeredRange), t('range.saved'))
          }
        />
        <Button
          variant="secondary"
          label={t('progress.offer.keep', { note: formatNote(currentNote) })}
          onPress={() => runWrite(() => rangeOffers.declineOffer(offer))}
        />
      </Columns>
    </Card>
  )
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs }
})
