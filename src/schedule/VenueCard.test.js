import Constants from 'expo-constants';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { buildEvent } from '../../tests/support/documents';
import { pressControl } from '../../tests/support/screens/controls';
import { renderEvent } from '../../tests/support/screens/eventDetail';
import { advanceTime } from '../../tests/support/screens/renderApp';
import { getGoogleVenueMap } from '../services/GoogleVenueMap';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { ...jest.requireActual('expo-constants').default, expoConfig: { scheme: 'drawbar' } },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

afterEach(() => jest.restoreAllMocks());

describe('Directions', () => {
  test('Acceptance check 9: Map and directions', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderEvent();
    expect(screen.getByText('Pin at 41.7697, -91.1279')).toBeOnTheScreen();

    await pressControl('Directions');

    expect(openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=41.7697,-91.1279&q=Cedar%20County%20Fairgrounds',
        android: 'geo:0,0?q=41.7697,-91.1279(Cedar%20County%20Fairgrounds)',
      }),
    );
  });

  test('a phone without a maps app gets a message', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
    await renderEvent();

    await pressControl('Directions');

    expect(screen.getByText('Couldn’t open a maps app on this phone.')).toBeOnTheScreen();
  });
});

describe('the Google map', () => {
  const TILE_TIMEOUT_MS = 10000;
  const queryMap = () => screen.UNSAFE_queryByType(MapView);

  function renderMap({ documents, hasKey = true } = {}) {
    Constants.expoConfig.extra = { hasMapKey: { [Platform.OS]: hasKey } };
    return renderEvent(documents, { services: { VenueMap: getGoogleVenueMap() } });
  }

  function expectAddressWithoutMap() {
    expect(queryMap()).toBeNull();
    expect(screen.getByText('220 Fairground Road, Tipton, IA')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  }

  test('uses the Google provider', async () => {
    await renderMap();

    expect(queryMap().props.provider).toBe('google');
  });

  test('has one pin, at the venue', async () => {
    await renderMap();

    expect(screen.UNSAFE_getAllByType(Marker).map((pin) => pin.props.coordinate)).toEqual([
      { latitude: 41.7697, longitude: -91.1279 },
    ]);
  });

  test('does not use the phone’s location', async () => {
    await renderMap();

    expect(queryMap().props.showsUserLocation).toBe(false);
  });

  test('is left out of a build without a key', async () => {
    await renderMap({ hasKey: false });

    expectAddressWithoutMap();
  });

  test('is left out for an event without coordinates', async () => {
    await renderMap({ documents: buildEvent({ lat: null, lng: null }) });

    expectAddressWithoutMap();
  });

  test('gives way to the address offline', async () => {
    const app = await renderMap();

    await app.setIsOnline(false);

    expectAddressWithoutMap();
  });

  test('returns with the connection', async () => {
    const app = await renderMap();
    await app.setIsOnline(false);

    await app.setIsOnline(true);

    expect(queryMap()).not.toBeNull();
  });

  test('gives way to the address when its tiles time out', async () => {
    await renderMap();

    await advanceTime(TILE_TIMEOUT_MS);

    expectAddressWithoutMap();
  });

  test('can be reloaded after a timeout', async () => {
    await renderMap();
    await advanceTime(TILE_TIMEOUT_MS);

    await pressControl('Reload map');

    expect(queryMap()).not.toBeNull();
  });

  test('does not time out once its tiles have loaded', async () => {
    await renderMap();

    fireEvent(queryMap(), 'mapLoaded');
    await advanceTime(TILE_TIMEOUT_MS);

    expect(queryMap()).not.toBeNull();
  });
});
