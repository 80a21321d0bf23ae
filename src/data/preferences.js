import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { z } from 'zod';

// These keys and formats are on users' phones. A change to either needs a migration.
export const APPEARANCE_PREFERENCE = {
  storageKey: 'appearance:v1',
  schema: z.enum(['system', 'light', 'dark']),
  defaultValue: 'system',
};

export const FAVORITES_PREFERENCE = {
  storageKey: 'favorites:v1',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** The class last chosen on the Standings tab. Its name finds the same class in another season. */
export const STANDINGS_CLASS_PREFERENCE = {
  storageKey: 'standingsClass:v1',
  schema: z.object({ classId: z.string(), className: z.string() }).nullable(),
  defaultValue: null,
};

async function loadPreference({ storageKey, schema, defaultValue }) {
  const text = await AsyncStorage.getItem(storageKey);
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return defaultValue;
  }
}

function createQueryOptions(preference) {
  return {
    queryKey: ['preference', preference.storageKey],
    queryFn: () => loadPreference(preference),
    staleTime: Infinity,
    gcTime: Infinity,
    retry: false,
  };
}

/**
 * A value that stays on the phone. `update(getNextValue)` shows the new value at once, and rejects
 * and restores the old one if it cannot be stored.
 */
export function usePreference(preference) {
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery(createQueryOptions(preference));

  const update = useCallback(
    async (getNextValue) => {
      const options = createQueryOptions(preference);
      await queryClient.ensureQueryData(options);
      const previousValue = queryClient.getQueryData(options.queryKey);
      const nextValue = getNextValue(previousValue);
      queryClient.setQueryData(options.queryKey, nextValue);
      try {
        await AsyncStorage.setItem(preference.storageKey, JSON.stringify(nextValue));
      } catch (error) {
        queryClient.setQueryData(options.queryKey, previousValue);
        throw error;
      }
    },
    [queryClient, preference],
  );

  return { value: data ?? preference.defaultValue, isLoaded: !isPending, update };
}
