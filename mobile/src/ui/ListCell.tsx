import { useFlashListContext } from '@shopify/flash-list'
import type { ComponentPropsWithRef, ReactElement } from 'react'
import { View, type LayoutChangeEvent } from 'react-native'

interface ListCellProps extends ComponentPropsWithRef<typeof View> {
  index: number
}

/**
 * A FlashList cell that ignores layout events once its row is gone. FlashList 2.3 drops a row's
 * layout during a deferred render, while the cell is still mounted, and throws on such an event.
 */
export function ListCell({ index, onLayout, ...props }: ListCellProps): ReactElement {
  const listContext = useFlashListContext()

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event)
  }

  return <View {...props} onLayout={handleLayout} />
}
