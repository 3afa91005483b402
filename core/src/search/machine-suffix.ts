/** Labels that karaoke machines add for a video or a backing track. The song is the same. */
const MACHINE_LABELS = [
  '[^()（）[\\]［］《》【】<>＜＞〈〉]{0,12}映像[^()（）[\\]［］《》【】<>＜＞〈〉]{0,12}',
  '(?:LIVE|ＬＩＶＥ|ライブ|オリジナル・?)?\\s?カラオケ',
  '生音(?:演奏)?',
  '生演奏',
  '良音',
  '本人出演',
  'プロオケ',
  'ﾌﾟﾛｵｹ',
  'まま音',
  'アニメカラオケ',
  'ガイドボーカル(?:入り|付き?)?',
  '原曲キー',
  'karaoke(?: version)?'
]

const MACHINE_SUFFIX_PATTERN = new RegExp(
  `(?:[(（[［《【<＜〈](?:${MACHINE_LABELS.join('|')})[)）\\]］》】>＞〉]\\s*)+$`,
  'i'
)

/** Removes labels such as 《本人映像》 or [生音]. Other brackets are part of the title and stay. */
export function stripMachineSuffix(title: string): string {
  return title.replace(MACHINE_SUFFIX_PATTERN, '').trim() || title.trim()
}
