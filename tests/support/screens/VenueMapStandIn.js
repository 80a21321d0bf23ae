import { useEffect } from 'react';
import { Text } from 'react-native';

/** A `VenueMap` whose tiles load at once. It shows its pin as text: "Pin at 41.77, -91.13". */
export function VenueMapStandIn({ lat, lng, onTilesLoaded }) {
  useEffect(() => {
    onTilesLoaded();
  }, [onTilesLoaded]);

  return <Text>{`Pin at ${lat}, ${lng}`}</Text>;
}
