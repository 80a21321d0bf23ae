import { useEffect } from 'react';

import { useServices } from '@src/services/ServicesProvider';

import { startProbing } from './startProbing';
import { useConnection } from './useConnection';

/** Probes the server while `isEnabled`, for screens that must not show old data as current. */
export function useConnectionProbe(isEnabled) {
  const { documentReader } = useServices();
  const { isOnline } = useConnection();

  useEffect(() => {
    if (isEnabled && isOnline) return startProbing(documentReader);
  }, [isEnabled, isOnline, documentReader]);
}
