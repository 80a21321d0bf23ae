import { useCallback, useEffect, useState } from 'react';

import { useConnection } from '@src/data/connection/useConnection';

// The map has no event for a tile that fails to load.
const TILE_TIMEOUT_MS = 10000;

/**
 * `status` is 'loading', 'loaded', 'offline' or 'timedOut'. A map that has loaded stays 'loaded'
 * offline, because its tiles are already drawn.
 */
export function useMapStatus() {
  const { isOnline } = useConnection();
  const [tileStatus, setTileStatus] = useState('loading');
  const status = !isOnline && tileStatus !== 'loaded' ? 'offline' : tileStatus;

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setTileStatus('timedOut'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const markLoaded = useCallback(() => setTileStatus('loaded'), []);
  const retry = useCallback(() => setTileStatus('loading'), []);
  return { status, markLoaded, retry };
}
