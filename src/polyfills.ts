// Hermes has no Intl.PluralRules. Without it, i18next silently applies English
// plural rules to Polish and Ukrainian.
import 'intl-pluralrules';
