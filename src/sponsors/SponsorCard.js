import { router } from 'expo-router';
import { View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { spacing } from '@src/theme/metrics';
import { Card } from '@src/ui/Card';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

import { SponsorLogo } from './SponsorLogo';
import { TIER_DISPLAYS } from './sponsorTiers';

function openSponsor(sponsorId) {
  router.push({ pathname: '/sponsors/[sponsorId]', params: { sponsorId } });
}

export function SponsorCard({ sponsor }) {
  const styles = useStyles();
  const { label, logoHeight } = TIER_DISPLAYS[sponsor.tier];
  const isTitleSponsor = sponsor.tier === 'title';
  return (
    <Touchable
      label={`${sponsor.name}, ${label} sponsor`}
      onPress={() => openSponsor(sponsor.id)}
      style={styles.cell}
    >
      <Card style={styles.card}>
        <SponsorLogo sponsor={sponsor} height={logoHeight} />
        <View style={styles.caption}>
          <Text variant={isTitleSponsor ? 'subheading' : 'label'} align="center">
            {sponsor.name}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1 },
  card: { flexGrow: 1 },
  caption: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
