import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '@src/theme/ThemeProvider';

// About a mile and a half, which shows the roads into a fairground.
const REGION_SPAN_DEGREES = 0.02;

/** Fills its parent with a map and one pin. `onTilesLoaded` fires once the tiles are drawn. */
function GoogleVenueMap({ lat, lng, title, onTilesLoaded }) {
  const { colors, isDark } = useTheme();
  const coordinate = { latitude: lat, longitude: lng };
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      region={{
        ...coordinate,
        latitudeDelta: REGION_SPAN_DEGREES,
        longitudeDelta: REGION_SPAN_DEGREES,
      }}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      showsUserLocation={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapLoaded={onTilesLoaded}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={coordinate} title={title} pinColor={colors.brand} />
    </MapView>
  );
}

/** The `VenueMap` service. It is null in a build without a Maps key, where the native view crashes. */
export function getGoogleVenueMap() {
  return Constants.expoConfig.extra.hasMapKey[Platform.OS] ? GoogleVenueMap : null;
}
