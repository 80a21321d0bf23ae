// Runs in the page before the app does.

// tsx wraps named functions in __name(), including those that are sent to page.evaluate.
globalThis.__name = (target) => target;

// Linking.openURL calls window.open.
globalThis.openedUrls = [];
globalThis.open = (url) => {
  globalThis.openedUrls.push(String(url));
  return null;
};

// NetInfo reads navigator.onLine. The flag is in sessionStorage, so that it survives a reload.
Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.getItem('isOffline') });
