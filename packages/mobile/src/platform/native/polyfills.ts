// uuid requires crypto.getRandomValues and i18next requires Intl.PluralRules. Hermes has neither.

import 'intl-pluralrules';
import 'react-native-get-random-values';
