import fc from 'fast-check'

export const songRangeArbitrary = fc
  .record({ low: fc.integer({ min: 36, max: 70 }), span: fc.integer({ min: 1, max: 30 }) })
  .map(({ low, span }) => ({ low, high: low + span }))

export const voiceArbitrary = fc
  .record({
    low: fc.integer({ min: 36, max: 70 }),
    span: fc.integer({ min: 5, max: 30 }),
    falsettoSpan: fc.option(fc.integer({ min: 1, max: 8 }), { freq: 2 })
  })
  .map(({ low, span, falsettoSpan }) => ({
    low,
    high: low + span,
    falsettoHigh: falsettoSpan && low + span + falsettoSpan
  }))
