import { StyleSheet } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { ListRow } from '@src/ui/ListRow';
import { useRowWidthClass } from '@src/ui/useRowWidthClass';

/** A ListRow with an optional `badge` (Badge's props) before `trailing`, or at large text under the title. */
export function BadgedRow({ badge, trailing, ...props }) {
  const isSingleColumn = useRowWidthClass() === 'singleColumn';
  return (
    <ListRow
      footer={badge && isSingleColumn && <Badge {...badge} style={styles.footerBadge} />}
      trailing={
        <>
          {badge && !isSingleColumn && <Badge {...badge} />}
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
