import { StyleSheet } from 'react-native';

import { spacing } from '@src/theme/metrics';

import { Badge } from './Badge';
import { ListRow } from './ListRow';
import { useIsTextLarge } from './useIsTextLarge';

/** A ListRow with an optional `badge` (Badge's props) before `trailing`, or at large text under the title. */
export function BadgedRow({ badge, trailing, ...props }) {
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      footer={badge && isTextLarge && <Badge {...badge} style={styles.footerBadge} />}
      trailing={
        <>
          {badge && !isTextLarge && <Badge {...badge} />}
          {trailing}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  footerBadge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
