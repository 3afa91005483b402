// Runs in the page. Each `console.timeStamp` makes Chromium report its clocks to screen-timer.ts.

export interface PageProbe {
  /** Marks the first frame in which the elements matching `selector` differ from now. */
  watchResult(selector: string): void
  /** Scrolls the list that holds `selector`, and marks every frame. */
  scrollList(selector: string, frameCount: number, pixelsPerFrame: number): Promise<void>
}

declare global {
  var pageProbe: PageProbe
}

/** Covered screens and inactive tabs stay in the page, under aria-hidden. */
function findShownElements(selector: string): Element[] {
  return Array.from(document.querySelectorAll(selector)).filter(
    (element) => !element.closest('[aria-hidden="true"], #preview-tools')
  )
}

function describeElements(selector: string): string {
  return findShownElements(selector)
    .map((element) => [element.ariaLabel, element.ariaChecked, element.textContent].join())
    .join()
}

/** A message posted from an animation frame callback is delivered after that frame's paint. */
function markAfterPaint(title: string): void {
  const channel = new MessageChannel()
  channel.port1.onmessage = () => console.timeStamp(title)
  channel.port2.postMessage(null)
}

function watchResult(selector: string): void {
  const initialDescription = describeElements(selector)
  requestAnimationFrame(function checkFrame() {
    const description = describeElements(selector)
    if (description === '' || description === initialDescription) requestAnimationFrame(checkFrame)
    else markAfterPaint('result')
  })
}

async function scrollList(
  selector: string,
  frameCount: number,
  pixelsPerFrame: number
): Promise<void> {
  let scroller = findShownElements(selector)[0]!
  while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement!
  for (let frameIndex = 0; frameIndex <= frameCount; frameIndex += 1) {
    await new Promise(requestAnimationFrame)
    console.timeStamp('frame')
    scroller.scrollTop += pixelsPerFrame
  }
}

globalThis.pageProbe = { watchResult, scrollList }
for (const eventType of ['pointerdown', 'keydown']) {
  addEventListener(eventType, () => console.timeStamp('input'), { capture: true })
}
