import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import Papa from 'papaparse'
import wavefile from 'wavefile'
import { z } from 'zod'

const manifestRowSchema = z.object({
  file: z.string(),
  kind: z.enum(['steady', 'vibrato', 'phrase', 'negative']),
  measured_midi: z.number().nullable(),
  f0_file: z.string().nullable()
})

const trackRowSchema = z.object({ time_s: z.number(), f0_hz: z.number() })

export interface Clip {
  name: string
  kind: z.infer<typeof manifestRowSchema>['kind']
  sampleRate: number
  samples: Float32Array
  /** A fractional MIDI number, or null where nothing may be accepted. */
  expectedNote: number | null
  voicedFrames: { seconds: number; hz: number }[]
}

export function readClips(directory: string): Clip[] {
  return readCsv(join(directory, 'manifest.csv'), manifestRowSchema).map((row) => {
    const file = new wavefile.WaveFile(readFileSync(join(directory, row.file)))
    file.toBitDepth('32f')
    const track = row.f0_file ? readCsv(join(directory, row.f0_file), trackRowSchema) : []
    return {
      name: row.file,
      kind: row.kind,
      sampleRate: (file.fmt as { sampleRate: number }).sampleRate,
      samples: new Float32Array(file.getSamples()),
      expectedNote: row.measured_midi,
      voicedFrames: track
        .filter((frame) => frame.f0_hz > 0)
        .map((frame) => ({ seconds: frame.time_s, hz: frame.f0_hz }))
    }
  })
}

function readCsv<Row>(path: string, rowSchema: z.ZodType<Row>): Row[] {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true }
  return z.array(rowSchema).parse(Papa.parse(readFileSync(path, 'utf8'), options).data)
}
