import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { MAX_POINTS_TABLE_LENGTH } from '@domain/limits';
import { formatOrdinal } from '@src/format/text';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { Field } from '@src/ui/Field';
import { TextField } from '@src/ui/TextField';

import { useFormField } from '../fields/useFormField';

// Fits three digits, with the gap between cells.
const MIN_CELL_WIDTH = 68;
const MAX_COLUMN_COUNT = 5;

function useCellWidth() {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * SCREEN_PADDING + spacing.sm;
  const columnCount = Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale));
  return Math.floor(gridWidth / Math.min(MAX_COLUMN_COUNT, columnCount)) - spacing.sm;
}

export function PointsTableField({ isLocked }) {
  const width = useCellWidth();
  const { value, onChange, error, isReadOnly, anchorProps } = useFormField('pointsTable', {
    isLocked,
  });
  const cells = value.map((text, index) => ({
    index,
    ordinal: formatOrdinal(index + 1),
    text,
    message: error?.[index]?.message,
  }));
  const invalidCell = cells.find((cell) => cell.message);

  function changeCell(changedIndex, text) {
    onChange(cells.map((cell) => (cell.index === changedIndex ? text : cell.text)));
  }

  return (
    <View {...anchorProps} style={styles.table}>
      <Field
        error={invalidCell && `${invalidCell.ordinal} place: ${invalidCell.message}`}
        hint={`Places after ${cells.at(-1).ordinal} earn only show-up points.`}
      >
        <View style={styles.grid}>
          {cells.map(({ index, ordinal, text, message }) => (
            <TextField
              key={ordinal}
              label={ordinal}
              aria-label={`Points for ${ordinal} place`}
              value={text}
              hasError={Boolean(message)}
              readOnly={isReadOnly}
              inputMode="numeric"
              selectTextOnFocus
              onChangeText={(nextText) => changeCell(index, nextText)}
              style={{ width }}
            />
          ))}
        </View>
      </Field>
      {!isReadOnly && (
        <View style={styles.grid}>
          <Button
            title="Add place"
            icon="add"
            variant="secondary"
            isCompact
            disabled={value.length >= MAX_POINTS_TABLE_LENGTH}
            onPress={() => onChange([...value, ''])}
            style={styles.button}
          />
          <Button
            title={`Remove ${cells.at(-1).ordinal}`}
            icon="remove"
            variant="secondary"
            isCompact
            disabled={value.length === 1}
            onPress={() => onChange(value.slice(0, -1))}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
