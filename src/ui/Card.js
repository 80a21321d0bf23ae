import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';

export function Card({ isPadded, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

/** A card of a few rows, with a line between each two. */
export function RowGroup({ children, ...props }) {
  const styles = useStyles();
  return (
    <Card {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a card, so that a virtualized list looks like a RowGroup. */
export function CardSlice({ isFirst, isLast, style, ...props }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => {
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    overflow: 'hidden',
  };
  return {
    card: { ...surface, borderRadius: radii.card },
    padded: { padding: spacing.lg },
    divider: { height: 1, backgroundColor: colors.border },
    slice: { ...surface, borderTopWidth: 0 },
    firstSlice: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastSlice: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  };
});
