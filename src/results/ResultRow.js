import { StyleSheet } from 'react-native';

import { describeResult } from '@src/format/describeResult';
import { formatCount, joinDetails, joinPhrases } from '@src/format/text';
import { Badge } from '@src/ui/Badge';
import { Figure } from '@src/ui/Figure';
import { ListRow } from '@src/ui/ListRow';
import { PositionBadge } from '@src/ui/PositionBadge';
import { Text } from '@src/ui/Text';
import { useRowWidthClass } from '@src/ui/useRowWidthClass';

function Note({ text }) {
  if (!text) return null;
  return (
    <Text variant="secondaryStrong" color="secondaryText">
      {text}
    </Text>
  );
}

/** ListRow's `trailing` and `footer`. What would crowd the driver's name moves under it. */
function renderSlots(widthClass, { figure, note, pointsText }) {
  if (widthClass === 'singleColumn') {
    return {
      footer: (
        <>
          {figure !== '' && <Text variant="figure">{figure}</Text>}
          <Note text={joinDetails(note, pointsText)} />
        </>
      ),
    };
  }
  if (widthClass === 'narrow') {
    return {
      trailing: <Figure value={figure || '–'} note={pointsText} />,
      footer: <Note text={note} />,
    };
  }
  return {
    trailing: (
      <>
        {figure ? <Figure value={figure} note={note} /> : <Badge label={note} />}
        <Text variant="label" color="secondaryText" align="right" style={styles.points}>
          {pointsText}
        </Text>
      </>
    ),
  };
}

/** A result document with its position, distance and points. Other props go to ListRow. */
export function ResultRow({ result, decimalCount, ...props }) {
  const widthClass = useRowWidthClass();
  const { driverName, vehicleName, position, isShared, points } = result;
  const { figure, note, dqReason, sentence } = describeResult(result, decimalCount);
  return (
    <ListRow
      title={driverName}
      subtitle={joinDetails(vehicleName, dqReason)}
      label={joinPhrases(driverName, vehicleName, sentence, formatCount(points, 'point'))}
      leading={<PositionBadge position={position} isShared={isShared} />}
      {...renderSlots(widthClass, { figure, note, pointsText: formatCount(points, 'pt') })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  points: { minWidth: 42, maxWidth: 56 },
});
