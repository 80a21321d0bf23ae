import { StyleSheet } from 'react-native';

import { formatCount, joinDetails, joinPhrases } from '@src/format/text';
import { Badge } from '@src/ui/Badge';
import { Figure } from '@src/ui/Figure';
import { ListRow } from '@src/ui/ListRow';
import { PositionBadge } from '@src/ui/PositionBadge';
import { Text } from '@src/ui/Text';

import { describeResult } from './describeResult';

/** A result document with its position, distance and points. Other props go to ListRow. */
export function ResultRow({ result, decimalCount, ...props }) {
  const { driverName, vehicleName, position, isShared, points } = result;
  const { figure, note, dqReason, sentence } = describeResult(result, decimalCount);
  return (
    <ListRow
      title={driverName}
      subtitle={joinDetails(vehicleName, dqReason)}
      label={joinPhrases(driverName, vehicleName, sentence, formatCount(points, 'point'))}
      leading={<PositionBadge position={position} isShared={isShared} />}
      trailing={
        <>
          {figure ? <Figure value={figure} note={note} /> : <Badge label={note} />}
          <Text variant="label" color="secondaryText" align="right" style={styles.points}>
            {formatCount(points, 'pt')}
          </Text>
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  points: { minWidth: 42, maxWidth: 56 },
});
