// Hermes has no Intl.PluralRules, which plural messages call. The polyfill needs Intl.Locale.
import '@formatjs/intl-locale/polyfill-force';
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/tr';
