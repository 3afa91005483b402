import { renderHook } from '@testing-library/react-native'
import { spacing } from '../../mobile/src/ui/tokens'
import { useFieldScroller } from '../../mobile/src/ui/use-field-scroller'

const FULL_HEIGHT = 700
const HEIGHT_WITH_KEYBOARD = 300

function focusField(top: number, height: number) {
  const scrollTo = jest.fn()
  const { result } = renderHook(() => useFieldScroller({ current: { scrollTo } }))
  const { keepFieldVisible, scrollProps } = result.current
  const resizeViewport = (viewportHeight: number) =>
    scrollProps.onLayout({ nativeEvent: { layout: { height: viewportHeight } } })

  scrollProps.innerViewRef.current = {}
  resizeViewport(FULL_HEIGHT)
  const blurField = keepFieldVisible({
    measureLayout: (_content, onSuccess) => onSuccess(0, top, 350, height)
  })
  return { scrollTo, blurField, openKeyboard: () => resizeViewport(HEIGHT_WITH_KEYBOARD) }
}

test('scrolls a covered field to just above the keyboard', () => {
  const { scrollTo, openKeyboard } = focusField(500, 100)
  openKeyboard()

  expect(scrollTo.mock.calls).toEqual([[{ y: 600 + spacing.sm - HEIGHT_WITH_KEYBOARD }]])
})

test('keeps the top of a field that is taller than the viewport', () => {
  const { scrollTo, openKeyboard } = focusField(100, 400)
  openKeyboard()

  expect(scrollTo.mock.calls).toEqual([[{ y: 100 }]])
})

test('does not scroll to a field that stays visible', () => {
  const { scrollTo, openKeyboard } = focusField(100, 100)
  openKeyboard()

  expect(scrollTo).not.toHaveBeenCalled()
})

test('does not scroll to a field that has lost focus', () => {
  const { scrollTo, blurField, openKeyboard } = focusField(500, 100)
  blurField()
  openKeyboard()

  expect(scrollTo).not.toHaveBeenCalled()
})
