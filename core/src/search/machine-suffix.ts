/** Labels that karaoke machines add for a video or a backing track. The song is the same. */
const MACHINE_LABEL_PATTERN =
  /映像|カラオケ|karaoke|ガイドボーカル|^(?:生音|生音演奏|生演奏|良音|まま音|プロオケ|本人出演|原曲キー)$/i

const TRAILING_BRACKETS_PATTERN = /[(（[［《【<＜〈]([^(（[［《【<＜〈]{1,30})[)）\]］》】>＞〉]$/
const LEADING_BRACKETS_PATTERN = /^[(（[［《【<＜〈](.{1,30}?)[)）\]］》】>＞〉]/
const MAX_LABEL_COUNT = 4

function removeMachineLabel(bracketedText: string, label: string): string {
  return MACHINE_LABEL_PATTERN.test(label.normalize('NFKC').trim()) ? '' : bracketedText
}

/**
 * Removes labels such as 《本人映像》 or [生音] from the end of a title, and from its start, where
 * some machines put them. Other brackets are part of the title and stay.
 */
export function stripMachineSuffix(title: string): string {
  let strippedTitle = title.trim()
  for (let labelCount = 0; labelCount < MAX_LABEL_COUNT; labelCount++) {
    const shorterTitle = strippedTitle
      .replace(TRAILING_BRACKETS_PATTERN, removeMachineLabel)
      .replace(LEADING_BRACKETS_PATTERN, removeMachineLabel)
      .trim()
    if (shorterTitle === strippedTitle || shorterTitle === '') break
    strippedTitle = shorterTitle
  }
  return strippedTitle
}
