export const strip = {
  keyboard: 'Keyboard',
  you: 'You',
  original: 'Original',
  key: 'Key {{key}}',
  range: '{{label}}: {{low}} to {{high}}.',
  rangeWithFalsetto: '{{label}}: {{low}} to {{high}}, falsetto to {{falsetto}}.',
  hearNote: 'Hear {{note}}',
  notSet: 'Not set'
} as const
