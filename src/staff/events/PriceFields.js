import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { MAX_PRICE_COUNT } from '@domain/limits';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { Field } from '@src/ui/Field';
import { IconButton } from '@src/ui/IconButton';
import { SectionHeader } from '@src/ui/SectionHeader';
import { TextField } from '@src/ui/TextField';

import { FieldHint } from '../fields/FieldHint';
import { useFormField } from '../fields/useFormField';
import { useRecordFormContext } from '../form/RecordFormContext';

const AMOUNT_WIDTH = 96;
const MAX_AMOUNT_WIDTH = 140;

function PriceRow({ index, onRemove }) {
  const { fontScale } = useWindowDimensions();
  const label = useFormField(`prices.${index}.label`);
  const amount = useFormField(`prices.${index}.priceCents`);
  const priceNumber = index + 1;
  const width = Math.min(MAX_AMOUNT_WIDTH, AMOUNT_WIDTH * fontScale);

  return (
    <Field error={[label.error?.message, amount.error?.message].filter(Boolean).join('. ')}>
      <View style={styles.row}>
        <View {...label.anchorProps} style={styles.label}>
          <TextField
            label={`Price ${priceNumber} label`}
            isLabelHidden
            placeholder="Who pays it"
            value={label.value}
            hasError={Boolean(label.error)}
            readOnly={label.isReadOnly}
            onChangeText={label.onChange}
          />
        </View>
        <View {...amount.anchorProps} style={{ width }}>
          <TextField
            label={`Price ${priceNumber} amount`}
            isLabelHidden
            placeholder="Price"
            inputMode="decimal"
            selectTextOnFocus
            value={amount.value}
            hasError={Boolean(amount.error)}
            readOnly={amount.isReadOnly}
            onChangeText={amount.onChange}
          />
        </View>
        {!label.isReadOnly && (
          <IconButton
            icon="remove-circle-outline"
            color="secondaryText"
            label={`Remove price ${priceNumber}`}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </View>
    </Field>
  );
}

export function PriceFields() {
  const { isReadOnly } = useRecordFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'prices' });
  return (
    <>
      <SectionHeader title="Admission" />
      {fields.length === 0 && (
        <FieldHint>No prices listed. For free admission, add a price of 0.</FieldHint>
      )}
      {fields.map((field, index) => (
        <PriceRow key={field.id} index={index} onRemove={() => remove(index)} />
      ))}
      {!isReadOnly && fields.length < MAX_PRICE_COUNT && (
        <Button
          title="Add price"
          icon="add"
          variant="secondary"
          onPress={() => append({ label: '', priceCents: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  // The icon lines up with the edge of the fields above it.
  removeButton: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
});
