import { View } from 'react-native';

import { useServices } from '@src/services/ServicesProvider';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { Button } from '@src/ui/Button';
import { Card } from '@src/ui/Card';
import { Notice } from '@src/ui/Notice';

import { useMapStatus } from './useMapStatus';

const MAP_HEIGHT = 164;

function MapPanel({ VenueMap, lat, lng, title }) {
  const styles = useStyles();
  const { status, markLoaded, retry } = useMapStatus();

  if (status === 'offline') {
    return <Notice icon="map-outline" message="The map needs a signal" style={styles.fallback} />;
  }
  if (status === 'timedOut') {
    return (
      <Notice
        icon="map-outline"
        message="The map didn’t load"
        action={<Button title="Reload map" variant="link" isCompact onPress={retry} />}
        style={styles.fallback}
      />
    );
  }
  return (
    <View aria-label={`Map of ${title}`} style={styles.map}>
      <VenueMap lat={lat} lng={lng} title={title} onTilesLoaded={markLoaded} />
    </View>
  );
}

/**
 * A card with a map of the venue named `title` above `children`. Offline or after a tile timeout
 * a note replaces the map. With null coordinates, or in a build without a Maps key, the card holds
 * only `children`.
 */
export function VenueMapCard({ lat, lng, title, children }) {
  const { VenueMap } = useServices();
  const hasMap = VenueMap !== null && lat !== null && lng !== null;
  if (!hasMap && !children) return null;

  return (
    <Card>
      {hasMap && <MapPanel VenueMap={VenueMap} lat={lat} lng={lng} title={title} />}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { height: MAP_HEIGHT, backgroundColor: colors.border },
  fallback: { minHeight: 48, borderRadius: 0 },
}));
