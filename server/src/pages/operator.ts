import { z } from 'zod'
import { parseSettings } from '../settings'

/** Whoever runs this server. The pages omit a field that is not set. */
export interface Operator {
  name?: string
  email?: string
}

const operatorSettingsSchema = z.object({
  OPERATOR_NAME: z.string().trim().optional(),
  OPERATOR_EMAIL: z.string().trim().pipe(z.email('must be an e-mail address')).optional()
})

export function readOperator(environment: NodeJS.ProcessEnv): Operator {
  const settings = parseSettings(operatorSettingsSchema, environment)
  return { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL }
}
