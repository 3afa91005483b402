import { fileURLToPath } from 'node:url'

// These resolve from src/ and from the bundle in dist/ alike.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url))
export const SEED_DIRECTORY = fileURLToPath(new URL('../seed', import.meta.url))
