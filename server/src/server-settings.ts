import { authSettingsSchema } from './auth/settings'
import { billingSettingsSchema } from './billing/settings'
import { operatorSettingsSchema } from './pages/operator'
import { combineSettingsSchemas, databaseSettingsSchema, httpSettingsSchema } from './settings'
import { modelSettingsSchema } from './suggestions/settings'

/** Every setting of the release server. `.env.example` documents them. */
export const serverSettingsSchema = combineSettingsSchemas({
  database: databaseSettingsSchema,
  auth: authSettingsSchema,
  http: httpSettingsSchema,
  model: modelSettingsSchema,
  billing: billingSettingsSchema,
  operator: operatorSettingsSchema
})
