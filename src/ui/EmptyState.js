import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Fills the screen when there is nothing to list. `action` is `{ title, onPress }`. */
export function EmptyState({ icon, title, message, action }) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.emblem}>
        <Icon name={icon} size={42} color="accent" />
      </View>
      <Text role="heading" variant="subheading" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  emblem: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 190, marginTop: spacing.sm },
}));
