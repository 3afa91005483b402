import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 350
const MIN_SIDE_BY_SIDE_WIDTH = 270

/** True on a narrow phone or with large text, where decoration gives up its width to text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WIDTH
}

/** True when the text is so large that two texts no longer fit side by side. */
export function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH
}

/** Whether a layout that is `height` points tall at the default text size fits the window. */
export function useFitsHeight(height: number): boolean {
  const { height: windowHeight, fontScale } = useWindowDimensions()
  return height * fontScale <= windowHeight
}
