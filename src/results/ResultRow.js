import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatCount, joinDetails, joinPhrases } from '@src/format/text';
import { Badge } from '@src/ui/Badge';
import { Figure } from '@src/ui/Figure';
import { ListRow } from '@src/ui/ListRow';
import { PositionBadge } from '@src/ui/PositionBadge';
import { Text } from '@src/ui/Text';

import { describeResult } from './describeResult';

// On a narrower screen, or with larger text, a column of points leaves no room for a last name.
const MIN_WIDTH_FOR_POINTS_COLUMN = 350;

/** A result document with its position, distance and points. Other props go to ListRow. */
export function ResultRow({ result, decimalCount, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const { driverName, vehicleName, position, isShared, points } = result;
  const { figure, note, dqReason, sentence } = describeResult(result, decimalCount);
  const pointsText = formatCount(points, 'pt');
  const rowProps = {
    title: driverName,
    label: joinPhrases(driverName, vehicleName, sentence, formatCount(points, 'point')),
    leading: <PositionBadge position={position} isShared={isShared} />,
    ...props,
  };

  if (width / fontScale < MIN_WIDTH_FOR_POINTS_COLUMN) {
    return (
      <ListRow
        subtitle={joinDetails(vehicleName, dqReason, note)}
        trailing={<Figure value={figure || '–'} note={pointsText} />}
        {...rowProps}
      />
    );
  }
  return (
    <ListRow
      subtitle={joinDetails(vehicleName, dqReason)}
      trailing={
        <>
          {figure ? <Figure value={figure} note={note} /> : <Badge label={note} />}
          <Text variant="label" color="secondaryText" align="right" style={styles.points}>
            {pointsText}
          </Text>
        </>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  points: { minWidth: 42, maxWidth: 56 },
});
