import { createSourceListener } from './createSourceListener';
import { getSourceKey } from './source';

// Firestore bills a new listener for all of its documents, so going back to a screen reuses the old one.
const IDLE_TIMEOUT_MS = 60000;

/** Shares one listener per source among all screens. */
export function createListenerPool(dependencies) {
  const subscriptionsByKey = new Map();

  /** Keeps `source` subscribed until the returned function is called. */
  function retain(source, { isPinned }) {
    const sourceKey = getSourceKey(source);
    if (!subscriptionsByKey.has(sourceKey)) {
      const listener = createSourceListener(source, dependencies);
      subscriptionsByKey.set(sourceKey, { listener, referenceCount: 0 });
    }
    const subscription = subscriptionsByKey.get(sourceKey);
    subscription.referenceCount += 1;
    clearTimeout(subscription.idleTimer);
    if (isPinned) subscription.listener.pin();

    function closeSubscription() {
      subscription.listener.close();
      subscriptionsByKey.delete(sourceKey);
    }

    return function release() {
      subscription.referenceCount -= 1;
      if (subscription.referenceCount > 0) return;
      if (source.isStaffOnly) closeSubscription();
      else subscription.idleTimer = setTimeout(closeSubscription, IDLE_TIMEOUT_MS);
    };
  }

  /** Restarts the connection, and with it every listener that has failed. */
  function reconnect() {
    subscriptionsByKey.forEach(({ listener }) => listener.retry());
    return dependencies.documentReader.restartNetwork();
  }

  return { retain, reconnect };
}
