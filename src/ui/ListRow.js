import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinPhrases } from '@src/format/text';
import { MIN_ROW_HEIGHT, spacing } from '@src/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A new leader changes every row's position, and none of their names.
const RowBody = memo(function RowBody({ title, titleColor, subtitle, isStarred, footer }) {
  return (
    <View style={styles.body}>
      <View style={styles.titleLine}>
        <Text variant="name" color={titleColor} style={styles.title}>
          {title}
        </Text>
        {isStarred && <Icon name="star" size={14} color="star" />}
      </View>
      {Boolean(subtitle) && (
        <Text variant="secondary" color="secondaryText">
          {subtitle}
        </Text>
      )}
      {footer}
    </View>
  );
});

/**
 * The row of every list: `leading` (or an accent `icon`), the title over its subtitle and `footer`,
 * then `trailing`. A screen reader reads `label` as one sentence, so a control inside the row
 * needs `hasControls` to stay reachable.
 */
export function ListRow({
  title,
  subtitle,
  label = joinPhrases(title, subtitle),
  titleColor,
  isStarred,
  icon,
  leading,
  trailing,
  footer,
  hasChevron,
  hasControls,
  onPress,
  style,
  ...props
}) {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color="accent" />}
      {leading}
      <RowBody
        title={title}
        titleColor={titleColor}
        subtitle={subtitle}
        isStarred={isStarred}
        footer={footer}
      />
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );
  const spokenLabel = joinPhrases(label, isStarred && 'following');

  if (onPress) {
    return (
      <Touchable label={spokenLabel} onPress={onPress} style={[styles.row, style]} {...props}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible={!hasControls} aria-label={spokenLabel} style={[styles.row, style]} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1, minWidth: 0 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1, minWidth: 0 },
});
