import { View } from 'react-native';

import { formatInitials } from '@src/format/text';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { radii } from '@src/theme/metrics';

import { Text } from './Text';

export function Avatar({ name }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1.2}>
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.mutedSurface,
  },
}));
