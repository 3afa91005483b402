export type BillingServices = object
