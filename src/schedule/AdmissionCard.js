import { StyleSheet, View } from 'react-native';

import { NO_PRICES_TEXT } from '@src/events/eventText';
import { formatPrice } from '@src/format/price';
import { joinPhrases } from '@src/format/text';
import { MIN_TOUCH_SIZE, spacing } from '@src/theme/metrics';
import { Card, RowGroup } from '@src/ui/Card';
import { Text } from '@src/ui/Text';

import { SectionNote } from './SectionNote';

function PriceRow({ price }) {
  const amount = formatPrice(price.priceCents);
  return (
    <View accessible aria-label={joinPhrases(price.label, amount)} style={styles.row}>
      <Text style={styles.label}>{price.label}</Text>
      <Text variant="name" color={price.priceCents === 0 ? 'success' : 'text'}>
        {amount}
      </Text>
    </View>
  );
}

/** The full price list. Until `prices` load, the event's own summary of them stands in. */
export function AdmissionCard({ event, prices }) {
  if (prices?.length > 0) {
    return (
      <RowGroup>
        {prices.map((price) => (
          <PriceRow key={price.id} price={price} />
        ))}
      </RowGroup>
    );
  }
  if (!event.admissionSummary) return <SectionNote emptyText={NO_PRICES_TEXT} />;
  return (
    <Card isPadded>
      <Text>{event.admissionSummary}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
