import type { FormikState } from 'formik'
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react'
import type { LayoutChangeEvent, ScrollView } from 'react-native'

interface ErrorScroller<Values> {
  scrollRef: RefObject<ScrollView | null>
  /** The `onLayout` of a field's view, which must be a direct child of the scroll view. */
  trackField(name: keyof Values & string): (event: LayoutChangeEvent) => void
}

/** After a refused submit, scrolls to the first invalid field, which may be behind the keyboard. */
export function useScrollToError<Values>({
  errors,
  isSubmitting,
  submitCount
}: FormikState<Values>): ErrorScroller<Values> {
  const scrollRef = useRef<ScrollView>(null)
  const fieldOffsetsRef = useRef(new Map<string, number>())

  const scrollToFirstError = useEffectEvent(() => {
    const offsets = Object.keys(errors).flatMap((name) => fieldOffsetsRef.current.get(name) ?? [])
    if (offsets.length > 0)
      scrollRef.current?.scrollTo({ y: Math.min(...offsets), animated: false })
  })
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) scrollToFirstError()
  }, [submitCount, isSubmitting])

  return {
    scrollRef,
    trackField: (name) => (event) =>
      void fieldOffsetsRef.current.set(name, event.nativeEvent.layout.y)
  }
}
