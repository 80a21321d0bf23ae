import { router } from 'expo-router';

import { useSession } from '@src/auth/SessionProvider';
import { useFavorites } from '@src/competitors/useFavorites';
import { APPEARANCE_PREFERENCE, usePreference } from '@src/data/preferences';
import { formatCount } from '@src/format/text';
import { RowGroup } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';
import { TabScreen } from '@src/ui/Screen';
import { ScrollContent } from '@src/ui/ScrollContent';
import { SectionHeader } from '@src/ui/SectionHeader';

import { APPEARANCE_OPTIONS } from './appearanceOptions';

function LinkRow({ href, ...props }) {
  return <ListRow hasChevron onPress={() => router.push(href)} {...props} />;
}

export function MoreScreen() {
  const { user } = useSession();
  const { favoriteIds } = useFavorites();
  const { value: appearance } = usePreference(APPEARANCE_PREFERENCE);
  const favoriteCount = favoriteIds.size;

  return (
    <TabScreen title="More">
      <ScrollContent>
        <RowGroup>
          <LinkRow
            href="/competitors"
            icon="people-outline"
            title="Competitors"
            subtitle="Every driver, A to Z"
          />
          <LinkRow
            href="/following"
            icon="star-outline"
            title="Following"
            subtitle={
              favoriteCount > 0 ? formatCount(favoriteCount, 'driver') : 'Star your favorites'
            }
          />
          <LinkRow
            href="/sponsors"
            icon="ribbon-outline"
            title="Sponsors"
            subtitle="The businesses behind the season"
          />
        </RowGroup>

        <SectionHeader title="App" />
        <RowGroup>
          <LinkRow
            href="/appearance"
            icon="contrast-outline"
            title="Appearance"
            subtitle={APPEARANCE_OPTIONS.find(({ value }) => value === appearance).label}
          />
          <LinkRow
            href="/privacy"
            icon="shield-checkmark-outline"
            title="Privacy"
            subtitle="No account, no tracking"
          />
          <LinkRow
            href="/about"
            icon="information-circle-outline"
            title="About"
            subtitle="Version and open-source notices"
          />
        </RowGroup>

        <SectionHeader title="Association" />
        <RowGroup>
          {user ? (
            <LinkRow
              href="/staff"
              icon="clipboard-outline"
              title="Staff home"
              subtitle={user.email}
            />
          ) : (
            <LinkRow
              href="/sign-in"
              icon="key-outline"
              title="Staff sign-in"
              subtitle="For scorekeepers and officials"
            />
          )}
        </RowGroup>
      </ScrollContent>
    </TabScreen>
  );
}
