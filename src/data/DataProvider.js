import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';

import { useServices } from '@src/services/ServicesProvider';

import { watchConnection } from './connection/watchConnection';
import { createListenerPool } from './live/createListenerPool';
import { createSavedCopy } from './live/createSavedCopy';

const ListenerPoolContext = createContext(null);

function createStores({ documentReader, crashReporter }) {
  // The default network mode would pause storage reads and saves while the phone is offline.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
  const listenerPool = createListenerPool({
    queryClient,
    documentReader,
    savedCopy: createSavedCopy(AsyncStorage),
    onError: (error) => crashReporter.notify(error),
  });
  return { queryClient, listenerPool };
}

export function DataProvider({ children }) {
  const services = useServices();
  const [{ queryClient, listenerPool }] = useState(() => createStores(services));

  useEffect(() => watchConnection(listenerPool.reconnect), [listenerPool]);

  return (
    <QueryClientProvider client={queryClient}>
      <ListenerPoolContext value={listenerPool}>{children}</ListenerPoolContext>
    </QueryClientProvider>
  );
}

export function useListenerPool() {
  return useContext(ListenerPoolContext);
}
