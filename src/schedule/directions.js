import { Platform } from 'react-native';

import { formatCity } from '@src/events/eventText';
import { joinPhrases } from '@src/format/text';
import { openUrl } from '@src/ui/openUrl';

/** encodeURIComponent keeps parentheses, which delimit the label of a geo: URI. */
function encodeText(text) {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

function getCoordinatesUrl({ lat, lng, venueName }) {
  const label = encodeText(venueName);
  return Platform.OS === 'android'
    ? `geo:0,0?q=${lat},${lng}(${label})`
    : `https://maps.apple.com/?daddr=${lat},${lng}&q=${label}`;
}

function getAddressUrl(event) {
  const address = encodeText(
    joinPhrases(event.streetAddress || event.venueName, formatCity(event)),
  );
  return Platform.OS === 'android'
    ? `geo:0,0?q=${address}`
    : `https://maps.apple.com/?daddr=${address}`;
}

/** Opens the phone's maps app at the event's coordinates, or at its address if it has none. */
export function openDirections(event) {
  const url = event.lat === null ? getAddressUrl(event) : getCoordinatesUrl(event);
  return openUrl(url, 'Couldn’t open a maps app on this phone.');
}
