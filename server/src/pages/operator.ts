import { z } from 'zod'

/** Whoever runs this server. The pages omit a field that is not set. */
export interface Operator {
  name?: string
  email?: string
}

export const operatorSettingsSchema = z
  .object({
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_EMAIL: z.email('must be an e-mail address').optional()
  })
  .transform((settings): Operator => ({
    name: settings.OPERATOR_NAME,
    email: settings.OPERATOR_EMAIL
  }))
