// TypeScript, Node and Chromium accept all of these, so only a phone would find them out.
const message = 'Hermes may lack this. Write it another way, or move it to a .web file.';
const words = (text) => text.trim().split(/\s+/);

const globals = words(`
  Blob Buffer CompressionStream crypto DecompressionStream document DOMParser File FileReader
  FinalizationRegistry indexedDB localStorage location navigator OffscreenCanvas sessionStorage
  SharedArrayBuffer WebAssembly window Worker
`);

const methods = words(`
  toSorted toReversed toSpliced isWellFormed toWellFormed throwIfAborted formatRange
  symmetricDifference isSubsetOf isSupersetOf isDisjointFrom union intersection difference
`);

const statics = words(`
  Array.fromAsync Iterator.from Map.groupBy Object.groupBy Promise.try Promise.withResolvers
  RegExp.escape Uint8Array.fromBase64 Uint8Array.fromHex URL.createObjectURL
  Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules
  Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf
`).map((name) => name.split('.'));

module.exports = {
  'no-restricted-globals': ['error', ...globals.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...methods.map((property) => ({ property, message })),
    ...statics.map(([object, property]) => ({ object, property, message })),
    { property: 'localeCompare', message: 'This is slow on phones. Use compareText.' },
  ],
};
