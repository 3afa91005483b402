import { createContext, useCallback, useRef, type RefObject } from 'react'
import type { ScrollView, ScrollViewProps, View } from 'react-native'
import { spacing } from './tokens'

/** Scrolls `field` into view, and keeps it there until the returned function is called. */
type KeepFieldVisible = (field: View) => () => void

export const FieldScrollerContext = createContext<KeepFieldVisible | null>(null)

interface FieldScroller {
  keepFieldVisible: KeepFieldVisible
  scrollProps: ScrollViewProps
}

/** The keyboard shortens a scroll view after a field takes focus, and iOS does not scroll to follow. */
export function useFieldScroller(scrollRef: RefObject<ScrollView | null>): FieldScroller {
  const contentRef = useRef<View>(null)
  const fieldRef = useRef<View>(null)
  const viewportRef = useRef({ offset: 0, height: Infinity })

  const scrollToField = useCallback(() => {
    if (!contentRef.current) return
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
      const { offset, height } = viewportRef.current
      const minOffset = top + fieldHeight + spacing.sm - height
      const y = Math.min(Math.max(offset, minOffset), top)
      if (y !== offset) scrollRef.current?.scrollTo({ y })
    })
  }, [scrollRef])

  const keepFieldVisible = useCallback<KeepFieldVisible>(
    (field) => {
      fieldRef.current = field
      scrollToField()
      return () => {
        if (fieldRef.current === field) fieldRef.current = null
      }
    },
    [scrollToField]
  )

  return {
    keepFieldVisible,
    scrollProps: {
      innerViewRef: contentRef as RefObject<View>,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.y
      },
      onLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height
        scrollToField()
      }
    }
  }
}
