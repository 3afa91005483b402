// Removes the APIs that Node has and Hermes lacks, so that code which needs one fails here too.

const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()))

const MISSING_PROPERTIES: [object, string[]][] = [
  [
    globalThis,
    [
      'crypto',
      'structuredClone',
      'TextDecoder',
      'FinalizationRegistry',
      'ReadableStream',
      'MessageChannel'
    ]
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf'
    ]
  ]
]

for (const [owner, names] of MISSING_PROPERTIES) {
  for (const name of names) Reflect.deleteProperty(owner, name)
}
