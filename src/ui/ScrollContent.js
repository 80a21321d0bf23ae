import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING, spacing } from '@src/theme/metrics';

import { useBottomInset } from './Screen';

/** A screen's scrolling body, for content of a small, fixed size. Long lists use VirtualList. */
export function ScrollContent(props) {
  const paddingBottom = useBottomInset() + spacing.xxl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING },
});
