import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@src/format/text';
import { openCompetitor } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { Avatar } from '@src/ui/Avatar';
import { CardSlice } from '@src/ui/Card';
import { IconButton } from '@src/ui/IconButton';
import { ListRow } from '@src/ui/ListRow';
import { SectionHeader } from '@src/ui/SectionHeader';
import { VirtualList } from '@src/ui/VirtualList';

import { useFavorites } from './useFavorites';

const DriverRow = memo(function DriverRow({ driver, isFirst, isLast, isFavorite, onToggle }) {
  return (
    <CardSlice isFirst={isFirst} isLast={isLast} style={styles.slice}>
      <ListRow
        title={driver.name}
        subtitle={joinDetails(driver.hometown, driver.vehicleNames.join(', '))}
        leading={<Avatar name={driver.name} />}
        onPress={() => openCompetitor(driver.id)}
        style={styles.row}
      />
      <IconButton
        icon={isFavorite ? 'star' : 'star-outline'}
        color={isFavorite ? 'star' : 'secondaryText'}
        label={`${isFavorite ? 'Unfollow' : 'Follow'} ${driver.name}`}
        onPress={() => onToggle(driver.id)}
      />
    </CardSlice>
  );
});

/** Draws the items of rosterItems.js. Other props go to VirtualList. */
export function DriverList({ items, ...props }) {
  const { favoriteIds, toggleFavorite } = useFavorites();

  function renderItem({ item }) {
    if (item.type === 'header') return <SectionHeader title={item.title} style={styles.header} />;
    return (
      <DriverRow
        driver={item.driver}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isFavorite={favoriteIds.has(item.driver.id)}
        onToggle={toggleFavorite}
      />
    );
  }

  return <VirtualList data={items} renderItem={renderItem} {...props} />;
}

const styles = StyleSheet.create({
  header: { marginTop: 0, paddingTop: spacing.md, paddingBottom: spacing.sm },
  slice: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, paddingRight: 0 },
});
