import { summarizeProgress } from '@keyhako/core'
import { isSameMonth, subDays } from 'date-fns'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createLibrary, scoreArbitrary } from '../../shared/performances'

const NOW = new Date(2027, 0, 8)

const createSummary = (fieldsList) => summarizeProgress(createLibrary(fieldsList), NOW)
const parseLocalTime = (text) => new Date(text).toISOString()
const listAverages = ({ months }) => months.map(({ averageScore }) => averageScore)

test('totals count performances, different songs and signature songs', () => {
  const summary = createSummary([
    { songId: 'a', rating: 5 },
    { songId: 'a', rating: 5 },
    { songId: 'b' }
  ])
  expect(summary).toMatchObject({ performanceCount: 3, songCount: 2, signatureSongCount: 1 })
})

test('an average counts a score of 0 and skips a missing one', () => {
  const { machineScores } = createSummary(
    [0, null, 90].map((score) => ({ score, sungAt: NOW.toISOString() }))
  )
  expect(machineScores.map(listAverages)).toEqual([[45]])
})

test('the machine with the most scores comes first', () => {
  const { machineScores } = createSummary(
    ['JOYSOUND', 'DAM', 'DAM'].map((machine) => ({ machine, score: 80 }))
  )
  expect(machineScores.map(({ machine }) => machine)).toEqual(['DAM', 'JOYSOUND'])
})

test('a month starts at local midnight', () => {
  const { machineScores } = createSummary([
    { score: 90, sungAt: parseLocalTime('2026-12-01T00:00:00.000') },
    { score: 80, sungAt: parseLocalTime('2026-11-30T23:59:59.999') }
  ])
  expect(machineScores.map(listAverages)).toEqual([[80, 90]])
})

test('a chart covers the 24 months that end with the latest score', () => {
  const { machineScores } = createSummary([
    { score: 90, sungAt: parseLocalTime('2022-12-15T12:00') },
    { score: 80, sungAt: parseLocalTime('2021-01-15T12:00') },
    { score: 70, sungAt: parseLocalTime('2020-12-15T12:00') }
  ])
  expect(machineScores.map(listAverages)).toEqual([[80, 90]])
})

test('each score is in the plain average of its machine and month', () => {
  const fieldsArbitrary = fc.record({
    score: scoreArbitrary,
    machine: fc.constantFrom('DAM', 'JOYSOUND', null),
    sungAt: fc.integer({ min: 0, max: 200 }).map((dayCount) => subDays(NOW, dayCount).toISOString())
  })
  fc.assert(
    fc.property(fc.array(fieldsArbitrary, { maxLength: 30, size: 'max' }), (fieldsList) => {
      const { machineScores } = createSummary(fieldsList)
      for (const { machine, sungAt } of fieldsList) {
        const group = fieldsList.filter(
          (other) => other.machine === machine && isSameMonth(other.sungAt, sungAt)
        )
        const { months } = machineScores.find((scores) => scores.machine === machine)
        const { averageScore } = months.find(({ month }) => isSameMonth(month, sungAt))
        expect(averageScore).toBeCloseTo(
          group.reduce((sum, { score }) => sum + score, 0) / group.length,
          6
        )
      }
    })
  )
})

test('signature songs unsung for over 60 days are listed, the longest unsung first', () => {
  const getPastTime = (dayCount) => subDays(NOW, dayCount).toISOString()
  const { staleSignatureSongs } = createSummary([
    { songId: 'sung again', rating: 2, sungAt: getPastTime(59) },
    { songId: 'stale', rating: 5, sungAt: getPastTime(61) },
    { songId: 'sung again', rating: 5, sungAt: getPastTime(100) },
    { songId: 'not signature', rating: 4, sungAt: getPastTime(200) },
    { songId: 'stalest', rating: 5, sungAt: getPastTime(300) }
  ])
  expect(staleSignatureSongs.map(({ songRef }) => songRef.id)).toEqual(['stalest', 'stale'])
})
