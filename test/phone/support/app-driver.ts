// Operates the rendered app, and stands in for the layout pass that a phone would run.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { flushTasks } from './flush-tasks'

const WAIT_OPTIONS = { timeout: 15_000 }
const LAYOUT_EVENT = {
  persist() {},
  nativeEvent: { layout: { x: 0, y: 0, width: 350, height: 90 } }
}
const TEXT_HOST_TYPES = ['Text', 'TextInput']

/** The name of every component that has been mounted after a step. */
export const mountedComponentNames = new Set<string>()
const measuredViews = new WeakSet()

function inspectElement(element) {
  const isHost = typeof element.type === 'string'
  if (!isHost) mountedComponentNames.add(element.type.name)
  if (isHost && !measuredViews.has(element)) {
    measuredViews.add(element)
    element.props.onLayout?.(LAYOUT_EVENT)
  }
  if (TEXT_HOST_TYPES.includes(element.type)) return

  for (const child of element.children) {
    if (typeof child === 'string') throw new Error(`The string "${child}" is outside a <Text>`)
    inspectElement(child)
  }
}

export async function finishStep() {
  await act(flushTasks)
  await act(async () => inspectElement(screen.UNSAFE_root))
}

/** The visible elements with this text or accessibility label. */
export function queryElements(name: string | RegExp) {
  const elements = screen.queryAllByLabelText(name)
  return elements.length > 0 ? elements : screen.queryAllByText(name)
}

export function findElement(name: string | RegExp) {
  return waitFor(() => {
    const element = queryElements(name).at(-1)
    if (!element) throw new Error(`No element has the text or label ${name}`)
    return element
  }, WAIT_OPTIONS)
}

export async function pressElements(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(await findElement(name))
    await finishStep()
  }
}

export async function typeText(label: string, text: string) {
  const input = await findElement(label)
  fireEvent(input, 'focus')
  fireEvent.changeText(input, text)
  await finishStep()
}

export async function emitDeviceEvent(eventName: string, event?: object) {
  await act(async () => DeviceEventEmitter.emit(eventName, event))
  await finishStep()
}
