export const record = {
  title: 'Record range',
  steps: {
    low: {
      position: 'Step 1 of 2',
      instruction: 'Sing your lowest comfortable note',
      name: 'Lowest note'
    },
    high: {
      position: 'Step 2 of 2',
      instruction: 'Sing your highest comfortable note',
      name: 'Highest note'
    },
    falsettoHigh: {
      position: 'Optional',
      instruction: 'Sing your highest falsetto note',
      name: 'Falsetto top'
    }
  },
  hold: 'Hold it for 2 seconds on “ah”.',
  phases: {
    calibrating: 'One moment…',
    waiting: 'Sing now',
    holding: 'Keep holding',
    accepted: 'Got it'
  },
  noSteadyNote: "Couldn't hear a steady note. {{hint}}",
  hints: {
    silence: 'Sing a little louder, close to the phone.',
    tooQuiet: 'Take a breath, then sing closer to the phone.',
    noise: 'Pause the music, or try a quieter spot.',
    unsteady: 'Stay on one note until the ring closes.'
  },
  outOfRange: {
    below: 'That note is below {{limit}}, the lowest Keyhako records. Sing a little higher.',
    above: 'That note is above {{limit}}, the highest Keyhako records. Sing a little lower.'
  },
  lowAccepted: 'Your lowest note is {{note}}',
  retry: 'Retry',
  resume: 'Carry on',
  backToResult: 'Back to the result',
  removeFalsetto: 'Remove the falsetto top',
  openSettings: 'Open settings',
  privacy: 'Only the notes are kept. No audio is stored or sent.',
  problems: {
    denied: {
      title: 'Microphone is off. Enable it in settings or enter manually',
      message: 'Keyhako listens only on this screen. No audio is stored or sent.'
    },
    unavailable: {
      title: 'No microphone found',
      message: 'Connect one and try again, or enter your range manually.'
    },
    failed: {
      title: "Couldn't start the microphone",
      message: 'Another app may be using it. Close that app and try again.'
    },
    interrupted: {
      title: 'Listening was interrupted',
      message: 'A call or another app took the microphone. The notes so far are kept.'
    }
  }
} as const
