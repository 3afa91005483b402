// babel.config.js replaces this variable with its value at build time.
declare const process: { env: { KEYHAKO_API_URL?: string } }

// Hermes implements TextEncoder, but React Native's types omit it.
declare class TextEncoder {
  encode(text: string): Uint8Array
}
