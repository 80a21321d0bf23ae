import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { EmptyState } from '@src/ui/EmptyState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { Text } from '@src/ui/Text';

import { DriverList } from './DriverList';
import { buildDriverItems } from './rosterItems';
import { useFavorites } from './useFavorites';
import { useRoster } from './useRoster';

function openRoster() {
  router.push('/competitors');
}

function FollowingFooter() {
  return (
    <View style={styles.footer}>
      <Text variant="secondary" color="secondaryText">
        Your drivers have a star in every list, and Live shows how soon they pull.
      </Text>
      <Button title="Find more drivers" icon="search" variant="secondary" onPress={openRoster} />
    </View>
  );
}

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
            <DriverList
              items={buildDriverItems(followedDrivers, 'following')}
              ListFooterComponent={FollowingFooter}
            />
          ) : (
            <EmptyState
              icon="star-outline"
              title="Not following anyone yet"
              message="Star a driver to spot them in every list, and see on Live how soon they pull."
              action={{ title: 'Find a driver', onPress: openRoster }}
            />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingTop: spacing.md },
});
