import { Linking, Platform } from 'react-native';

import { buildEvent } from '../../tests/support/documents';
import { openDirections } from './directions';

async function getOpenedUrl(fields) {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDirections(buildEvent(fields)['events/event']);
  return openURL.mock.lastCall[0];
}

describe('openDirections', () => {
  test('keeps &, # and parentheses in the venue’s name as text', async () => {
    expect(await getOpenedUrl({ venueName: 'B&B Arena #2 (North)' })).toBe(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=41.7697,-91.1279&q=B%26B%20Arena%20%232%20%28North%29',
        android: 'geo:0,0?q=41.7697,-91.1279(B%26B%20Arena%20%232%20%28North%29)',
      }),
    );
  });

  test('uses a coordinate of zero', async () => {
    expect(await getOpenedUrl({ lat: 0, lng: 0 })).toMatch(/(daddr|q)=0,0/);
  });

  test('uses the address without coordinates', async () => {
    expect(await getOpenedUrl({ lat: null, lng: null, streetAddress: '5 Elm St #2' })).toBe(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=5%20Elm%20St%20%232%2C%20Tipton%2C%20IA',
        android: 'geo:0,0?q=5%20Elm%20St%20%232%2C%20Tipton%2C%20IA',
      }),
    );
  });

  test('uses the venue’s name without coordinates or a street address', async () => {
    const url = await getOpenedUrl({ lat: null, lng: null, streetAddress: '' });

    expect(decodeURIComponent(url)).toMatch(/=Cedar County Fairgrounds, Tipton, IA$/);
  });
});
