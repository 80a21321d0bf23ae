import { useCallback, useMemo } from 'react';

import { toggleItem } from '@domain/collections';
import { FAVORITES_PREFERENCE, usePreference } from '@src/data/preferences';
import { showStorageErrorToast } from '@src/ui/toast';

/** The competitors that this phone follows, as a Set of ids. They never leave the phone. */
export function useFavorites() {
  const { value, update } = usePreference(FAVORITES_PREFERENCE);
  const favoriteIds = useMemo(() => new Set(value), [value]);

  const toggleFavorite = useCallback(
    (competitorId) => update((ids) => toggleItem(ids, competitorId)).catch(showStorageErrorToast),
    [update],
  );

  return { favoriteIds, toggleFavorite };
}
