import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/**
 * Mirrors NetInfo into react-query's `onlineManager`, and calls `reconnect` whenever the open
 * connection may be dead: after a change of network, and on return to the foreground.
 * Returns a function that stops watching.
 */
export function watchConnection(reconnect) {
  let previousNetwork;
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected, type }) => {
    onlineManager.setOnline(isConnected !== false);
    const network = isConnected === false ? 'none' : type;
    if (previousNetwork !== undefined && network !== previousNetwork) reconnect();
    previousNetwork = network;
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') reconnect();
  });

  return function stopWatching() {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
