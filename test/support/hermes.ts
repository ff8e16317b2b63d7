class Utf8OnlyDecoder extends TextDecoder {
  constructor(label = 'utf-8', options = undefined) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

const REPLACED = [
  [globalThis, 'Buffer'],
  [globalThis, 'crypto'],
  [globalThis, 'Blob'],
  [globalThis, 'TextDecoder', Utf8OnlyDecoder],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Intl, 'PluralRules'],
  [Intl, 'Locale'],
];

/**
 * Runs `work` with only what the phone's engine has, plus the app's polyfills.
 * Libraries look at globals as they load, so require the code under test inside `work`.
 */
export async function withoutMissingGlobals(work) {
  const originals = REPLACED.map(([owner, name]) => Object.getOwnPropertyDescriptor(owner, name));
  for (const [owner, name, value] of REPLACED)
    Object.defineProperty(owner, name, { value, configurable: true, writable: true });
  try {
    jest.resetModules();
    require('@/lib/intlPolyfills');
    require('@/lib/i18n').activateLanguage('en');
    return await work();
  } finally {
    REPLACED.forEach(([owner, name], index) => {
      if (originals[index]) Object.defineProperty(owner, name, originals[index]);
      else delete owner[name];
    });
  }
}
