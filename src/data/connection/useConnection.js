import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsOnline = () => onlineManager.isOnline();

/** `isOnline` is what the phone claims. A query's `isStale` tells whether the server answers. */
export function useConnection() {
  return { isOnline: useSyncExternalStore(onlineManager.subscribe, getIsOnline) };
}
