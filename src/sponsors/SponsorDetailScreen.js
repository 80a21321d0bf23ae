import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useSponsors } from '@src/data/sponsors';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { Card } from '@src/ui/Card';
import { NotFoundState } from '@src/ui/NotFoundState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { ScrollContent } from '@src/ui/ScrollContent';
import { Text } from '@src/ui/Text';
import { openUrl } from '@src/ui/openUrl';

import { SponsorLogo } from './SponsorLogo';
import { TIER_DISPLAYS } from './sponsorTiers';

const LOGO_HEIGHT = 190;

function SponsorDetail({ sponsor }) {
  return (
    <ScrollContent>
      <Card>
        <SponsorLogo sponsor={sponsor} height={LOGO_HEIGHT} />
      </Card>
      <View style={styles.text}>
        <Text variant="overline" color="accent">
          {TIER_DISPLAYS[sponsor.tier].label} sponsor
        </Text>
        <Text role="heading" variant="title">
          {sponsor.name}
        </Text>
        {sponsor.description !== '' && (
          <Text color="secondaryText" style={styles.description}>
            {sponsor.description}
          </Text>
        )}
      </View>
      {sponsor.website !== '' && (
        <Button
          title="Visit website"
          role="link"
          icon="open-outline"
          onPress={() => openUrl(sponsor.website, 'Couldn’t open the website on this phone.')}
        />
      )}
    </ScrollContent>
  );
}

export function SponsorDetailScreen() {
  const { sponsorId } = useLocalSearchParams();
  const query = useSponsors();
  const sponsor = query.data?.find(({ id }) => id === sponsorId);
  return (
    <StackScreen title="Sponsor">
      <QueryBoundary query={query} hasHero>
        {() =>
          sponsor ? <SponsorDetail sponsor={sponsor} /> : <NotFoundState subject="Sponsor" />
        }
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, paddingVertical: spacing.sm },
  description: { lineHeight: 22 },
});
