/** The shape of a translation of `Strings`. Japanese has no singular, so `_one` keys are left out. */
export type JapaneseStrings<Strings> = {
  [Key in keyof Strings as Key extends `${string}_one` ? never : Key]: Strings[Key] extends string
    ? string
    : JapaneseStrings<Strings[Key]>
}
