export const key = {
  label: 'Key',
  unknown: 'unknown',
  badgeLabel: 'Key {{key}}. Details of {{title}}',
  source: { planned: 'planned', last: 'last time', suggested: 'suggested' },
  choice: {
    suggested: 'Suggested {{key}}',
    alternative: 'Or {{key}}',
    planned: 'Planned {{key}}',
    last: 'Last time {{key}}',
    original: 'Original {{key}}'
  },
  withOctave: '{{key}}, {{octave}}',
  octave: 'Octave',
  sameOctave: 'same octave',
  octaveLower: 'an octave lower',
  octavesLower: '{{octaves}} octaves lower',
  octaveHigher: 'an octave higher',
  octavesHigher: '{{octaves}} octaves higher',
  octaveDown: 'oct↓',
  octaveUp: 'oct↑',
  lower: 'Lower the key',
  raise: 'Raise the key',
  choose: 'Key {{key}}. Choose another',
  pickerTitle: 'Key and octave'
} as const
