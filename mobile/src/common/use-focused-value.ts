import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'

/** `value` as of the screen's last focused render, so that a hidden screen derives nothing anew. */
export function useFocusedValue<Value extends object | null>(value: Value): Value {
  const isFocused = useIsFocused()
  const [focusedValue, setFocusedValue] = useState(value)
  if (isFocused && value !== focusedValue) setFocusedValue(value)
  return isFocused ? value : focusedValue
}
