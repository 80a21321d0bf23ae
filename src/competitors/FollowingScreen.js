import { router } from 'expo-router';

import { EmptyState } from '@src/ui/EmptyState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';

import { DriverList } from './DriverList';
import { buildDriverItems } from './rosterItems';
import { useFavorites } from './useFavorites';
import { useRoster } from './useRoster';

/** It reads the whole roster, because a query by id would tell the server whom the phone follows. */
export function FollowingScreen() {
  const { query, drivers } = useRoster();
  const { favoriteIds } = useFavorites();
  const followedDrivers = drivers.filter((driver) => favoriteIds.has(driver.id));

  return (
    <StackScreen title="Following">
      <QueryBoundary query={query}>
        {() =>
          followedDrivers.length > 0 ? (
            <DriverList items={buildDriverItems(followedDrivers, 'following')} />
          ) : (
            <EmptyState
              icon="star-outline"
              title="Not following anyone yet"
              message="Star a driver to spot them in every list, and see on Live how soon they pull."
              action={{ title: 'Find a driver', onPress: () => router.push('/competitors') }}
            />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}
