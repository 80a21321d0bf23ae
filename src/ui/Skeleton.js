import { View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { MIN_ROW_HEIGHT, SCREEN_PADDING, radii, spacing } from '@src/theme/metrics';

import { RowGroup } from './Card';

const ROW_WIDTHS = ['62%', '48%', '70%', '54%', '66%', '44%'];

/** The outline of a screen that is loading: an optional hero card above a list. */
export function Skeleton({ hasHero }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.content}>
      {hasHero && <View style={styles.hero} />}
      <RowGroup>
        {ROW_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.circle} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
            <View style={[styles.line, styles.figure]} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: SCREEN_PADDING, overflow: 'hidden' },
  hero: { height: 132, borderRadius: radii.card, backgroundColor: colors.border },
  row: {
    height: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  circle: { width: 32, height: 32, borderRadius: radii.round, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.round, backgroundColor: colors.border },
  shortLine: { width: '32%', height: 9 },
  figure: { width: 48, height: 18 },
}));
