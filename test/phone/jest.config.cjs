const path = require('node:path')

const rootDir = path.resolve(__dirname, '../..')

// Babel inlines this into mobile/index.ts. The tests replace XMLHttpRequest, so nothing connects.
process.env.KEYHAKO_API_URL = 'https://api.keyhako.test'

// Packages that ship Flow, TypeScript, JSX or ES modules.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'uuid'
]

const sharedOptions = {
  rootDir,
  roots: ['<rootDir>/test/phone'],
  transform: { '\\.(m?js|jsx|tsx?)$': '<rootDir>/test/phone/support/jest-transformer.cjs' }
}

const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver.js',
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  setupFiles: ['<rootDir>/test/phone/support/mock-native-modules.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/phone/build/'],
  // A global is slow to look up in Jest's sandbox, and React uses these for every element.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  clearMocks: true
})

module.exports = {
  // In one process the projects share the transformer's results.
  maxWorkers: 1,
  // With a cold cache, the first test transforms the whole app.
  testTimeout: 600_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { ...sharedOptions, displayName: 'build', roots: ['<rootDir>/test/phone/build'] }
  ]
}
