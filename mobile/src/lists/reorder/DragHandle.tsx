import GripVertical from 'lucide-react-native/icons/grip-vertical'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { IconButton } from '../../ui/IconButton'
import { useReorderControls } from './reorder-context'

/** Less than the distance at which a scroll view takes the touch, on either platform. */
const ACTIVATION_DISTANCE = 5

/** A drag moves the row. A press opens buttons that do the same, for keyboards and screen readers. */
export function DragHandle({ itemId, title }: { itemId: string; title: string }): ReactElement {
  const { t } = useTranslation()
  const { dragDistance, isDragging, startDrag, dropRow, cancelDrag, openMoveSheet } =
    useReorderControls()
  // The handle scrolls with the list, so the distance is measured in window coordinates.
  const touchStartY = useSharedValue(0)

  const dragGesture = usePanGesture({
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: (event) => touchStartY.set(event.absoluteY),
    onActivate: (event) => {
      dragDistance.set(event.absoluteY - touchStartY.get())
      scheduleOnRN(startDrag, itemId)
    },
    onUpdate: (event) => dragDistance.set(event.absoluteY - touchStartY.get()),
    onDeactivate: (event) => scheduleOnRN(event.canceled ? cancelDrag : dropRow)
  })

  function handlePress(): void {
    // Releasing a mouse button after a drag also counts as a press.
    if (!isDragging()) openMoveSheet(itemId)
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.handle}>
        <IconButton
          icon={GripVertical}
          color="textSecondary"
          label={t('lists.move.handle', { title })}
          onPress={handlePress}
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  // The touch target reaches into the card's padding, which leaves more width for the title.
  handle: { marginLeft: -4, marginRight: -12 }
})
