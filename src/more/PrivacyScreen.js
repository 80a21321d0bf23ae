import { RowGroup } from '@src/ui/Card';
import { HeroCard } from '@src/ui/HeroCard';
import { ListRow } from '@src/ui/ListRow';
import { StackScreen } from '@src/ui/Screen';
import { ScrollContent } from '@src/ui/ScrollContent';
import { SectionHeader } from '@src/ui/SectionHeader';
import { Text } from '@src/ui/Text';

export function PrivacyScreen() {
  return (
    <StackScreen title="Privacy">
      <ScrollContent>
        <HeroCard>
          <Text role="heading" variant="heading" color="onHero">
            No account. No tracking.
          </Text>
          <Text color="onHeroSecondary">
            Drawbar never asks fans for a name, an e-mail address or a location, and it has no ads
            or analytics.
          </Text>
        </HeroCard>

        <SectionHeader title="Stays on your phone" />
        <RowGroup>
          <ListRow
            icon="star-outline"
            title="Your choices"
            subtitle="The drivers you follow, your appearance setting and a saved copy of the results you have opened."
          />
        </RowGroup>

        <SectionHeader title="Who your phone talks to" />
        <RowGroup>
          <ListRow
            icon="cloud-outline"
            title="Google Firebase"
            subtitle="Delivers results, standings and the schedule."
          />
          <ListRow
            icon="map-outline"
            title="Google Maps"
            subtitle="Draws the map when you open an event, under Google’s privacy policy."
          />
          <ListRow
            icon="image-outline"
            title="Sponsors’ websites"
            subtitle="Supply their logos when you open Sponsors."
          />
          <ListRow
            icon="bug-outline"
            title="Bugsnag"
            subtitle="Gets a report after an error, with the phone model and app version but no user or device ID."
          />
        </RowGroup>
        <Text variant="secondary" color="secondaryText">
          Like any website, each of these sees your IP address when your phone connects. Staff sign
          in with an e-mail address, which only other staff can see.
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}
