// uuid calls crypto.getRandomValues, and i18next calls Intl.PluralRules. Hermes has neither.
import 'intl-pluralrules'
import 'react-native-get-random-values'
