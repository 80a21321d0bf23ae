import { View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { spacing } from '@src/theme/metrics';
import { CardSlice } from '@src/ui/Card';
import { Text } from '@src/ui/Text';

import { columnStyles } from './tableColumns';

const SUBJECT_LABELS = { driver: 'Driver', vehicle: 'Vehicle' };

function ColumnLabel(props) {
  return <Text variant="overline" color="secondaryText" align="right" {...props} />;
}

/** Hidden from screen readers, because each row's label names its own figures. */
export function TableHeader({ pointsBasis, widthClass }) {
  const styles = useStyles();
  const hasColumns = widthClass === 'regular';
  return (
    <CardSlice isFirst aria-hidden style={styles.header}>
      <ColumnLabel>{SUBJECT_LABELS[pointsBasis]}</ColumnLabel>
      <View style={columnStyles.columns}>
        {hasColumns && <ColumnLabel style={columnStyles.events}>Events</ColumnLabel>}
        {hasColumns && <ColumnLabel style={columnStyles.wins}>Wins</ColumnLabel>}
        {widthClass !== 'singleColumn' && (
          <ColumnLabel style={columnStyles.points}>Pts</ColumnLabel>
        )}
      </View>
    </CardSlice>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    backgroundColor: colors.mutedSurface,
  },
}));
