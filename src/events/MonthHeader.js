import { StyleSheet } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { SectionHeader } from '@src/ui/SectionHeader';

export function MonthHeader({ title }) {
  return <SectionHeader title={title} style={styles.header} />;
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
});
