export const APP_DATABASE_NAME = 'keyhako'
export const BILLING_DATABASE_NAME = 'keyhako-local-billing'
export const TOKEN_KEY = 'keyhako-session-token'
