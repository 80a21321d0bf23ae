import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { formatInitials } from '@src/format/text';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { spacing } from '@src/theme/metrics';
import { Text } from '@src/ui/Text';

const LARGE_MONOGRAM_HEIGHT = 100;

/** The monogram covers the tile until the logo has loaded, so a missing or broken one leaves no gap. */
export function SponsorLogo({ sponsor: { name, logoUrl }, height }) {
  const styles = useStyles();
  const [loadedUrl, setLoadedUrl] = useState(null);
  return (
    <View style={[styles.tile, { height }]}>
      {logoUrl !== '' && (
        <Image
          source={{ uri: logoUrl }}
          accessibilityLabel={`${name} logo`}
          contentFit="contain"
          cachePolicy="memory-disk"
          recyclingKey={logoUrl}
          onLoad={() => setLoadedUrl(logoUrl)}
          style={styles.logo}
        />
      )}
      {loadedUrl !== logoUrl && (
        <View style={styles.monogram}>
          <Text variant={height < LARGE_MONOGRAM_HEIGHT ? 'heading' : 'figureLarge'} color="accent">
            {formatInitials(name)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: spacing.md, backgroundColor: colors.logoSurface },
  logo: { flex: 1 },
  monogram: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mutedSurface,
  },
}));
