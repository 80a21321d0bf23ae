import { StyleSheet } from 'react-native';

import { SCREEN_PADDING, spacing } from '@src/theme/metrics';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { useRowWidthClass } from './useRowWidthClass';

// The cost of a fuzzy search grows with the length of the query.
const MAX_QUERY_LENGTH = 60;

/** A search box with the screen's margins, for the space between a header and its list. */
export function SearchField({ label, value, onChangeText, style, ...props }) {
  // A placeholder cannot wrap, so a narrow field would clip the label.
  const placeholder = useRowWidthClass() === 'regular' ? label : 'Search';
  return (
    <TextField
      label={label}
      placeholder={placeholder}
      isLabelHidden
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="secondaryText" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondaryText"
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      style={[styles.field, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SCREEN_PADDING, marginBottom: spacing.md },
  clearButton: { marginRight: -spacing.md },
});
