import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { formatVenue } from '@src/events/eventText';
import { MIN_TOUCH_SIZE, spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { Icon } from '@src/ui/Icon';
import { OptionSheet } from '@src/ui/OptionSheet';
import { EVENT_STATUSES, EventStatusBadge } from '@src/ui/StatusBadge';
import { Touchable } from '@src/ui/Touchable';
import { useDisclosure } from '@src/ui/useDisclosure';

function createOption(event) {
  return { value: event.id, label: event.name, detail: formatVenue(event) };
}

function selectEventId(eventId) {
  router.setParams({ eventId, classId: undefined });
}

/** The LIVE badge. With several live events it counts them and opens a sheet to choose one. */
export function EventSwitcher({ event, liveEvents }) {
  const sheet = useDisclosure();
  if (liveEvents.length === 1) return <EventStatusBadge status="live" />;

  return (
    <>
      <Touchable
        label={`${liveEvents.length} events are live, choose one`}
        onPress={sheet.open}
        style={styles.button}
      >
        <Badge {...EVENT_STATUSES.live} label={`${liveEvents.length} LIVE`} />
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <OptionSheet
        title="Live now"
        options={liveEvents.map(createOption)}
        value={event.id}
        onChange={selectEventId}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
