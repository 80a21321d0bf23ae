import { StyleSheet } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { ListRow } from '@src/ui/ListRow';
import { useIsTextLarge } from '@src/ui/useIsTextLarge';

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
