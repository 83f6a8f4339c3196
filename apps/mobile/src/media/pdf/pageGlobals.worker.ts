// pdf.js draws as if on a page. These are the only parts of one that it asks for.
Object.assign(globalThis, {
  // Nothing here is on show, so there is no frame to wait for.
  window: { requestAnimationFrame: (next: () => void) => queueMicrotask(next) },
  // Expo rewrites `import.meta` to this, and defines it only on a page. Scans are blank without it.
  __ExpoImportMetaRegistry: { url: location.href },
  document: {
    baseURI: location.href,
    fonts: Reflect.get(globalThis, 'fonts'),
    createElement: () => new OffscreenCanvas(1, 1),
  },
});
