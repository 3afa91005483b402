const NON_FEATURE_DIRECTORIES = 'app|common|data|i18n|platform|ui'
const FEATURE_PATH = `^mobile/src/(?!(?:${NON_FEATURE_DIRECTORIES})/)([^/]+)/`
const APP_TYPES_PATH = '^mobile/src/app/(routes|services)\\.ts$'
const PHONE_ONLY_MODULES = [
  'react-native-(audio-api|permissions|keychain|file-access|localize|get-random-values)',
  '@react-native-documents/picker',
  '@react-native-community/netinfo'
]

const forbidImport = (name, from, to) => ({ name, severity: 'error', from, to })

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true }),
    forbidImport('product-imports-no-tooling', {}, { path: '^(dev|test|eval)/' }),
    forbidImport('core-is-independent', { path: '^core/' }, { path: '^(mobile|server)/' }),
    forbidImport(
      'no-node-on-the-phone',
      { path: '^(core|mobile)/' },
      { dependencyTypes: ['core'] }
    ),
    forbidImport('mobile-imports-no-server', { path: '^mobile/' }, { path: '^server/' }),
    forbidImport('server-imports-no-mobile', { path: '^server/' }, { path: '^mobile/' }),
    forbidImport(
      'features-are-independent',
      { path: FEATURE_PATH },
      { path: FEATURE_PATH, pathNot: '^mobile/src/$1/' }
    ),
    forbidImport(
      'shared-layers-import-no-feature',
      { path: '^mobile/src/(common|data|i18n|platform|ui)/' },
      { path: FEATURE_PATH }
    ),
    forbidImport(
      'only-types-are-imported-from-app',
      { path: '^mobile/src/(?!app/)' },
      { path: '^mobile/src/app/', pathNot: APP_TYPES_PATH }
    ),
    forbidImport(
      'ui-knows-no-store',
      { path: '^mobile/src/ui/' },
      { path: '^mobile/src/(common|data)/' }
    ),
    forbidImport(
      'data-renders-nothing',
      { path: '^mobile/src/data/' },
      { path: '^mobile/src/(common|ui)/' }
    ),
    forbidImport(
      'platform-is-injected',
      { path: '^mobile/src/(?!platform/)' },
      {
        path: [
          '^mobile/src/platform/',
          ...PHONE_ONLY_MODULES.map((name) => `node_modules/${name}/`)
        ]
      }
    )
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default']
    }
  }
}
