import { useSponsors } from '@src/data/sponsors';
import { joinDetails } from '@src/format/text';
import { TIER_DISPLAYS } from '@src/sponsors/sponsorTiers';
import { Avatar } from '@src/ui/Avatar';
import { ListRow } from '@src/ui/ListRow';

import { RecordListScreen } from '../list/RecordListScreen';
import { openNewRecord, openRecord } from '../routes';

const EMPTY_STATE = {
  icon: 'ribbon-outline',
  title: 'No sponsors yet',
  message: 'Add the businesses that back the association. Fans find them under More.',
};

const getSearchTexts = (sponsor) => [sponsor.name, sponsor.tier];

function SponsorRow({ record: sponsor }) {
  return (
    <ListRow
      leading={<Avatar name={sponsor.name} />}
      title={sponsor.name}
      subtitle={joinDetails(
        `${TIER_DISPLAYS[sponsor.tier].label} sponsor`,
        sponsor.logoUrl === '' && 'No logo',
      )}
      hasChevron
      onPress={() => openRecord('sponsors', sponsor.id)}
    />
  );
}

export function SponsorListScreen() {
  const query = useSponsors();
  return (
    <RecordListScreen
      title="Sponsors"
      query={query}
      records={query.data}
      getSearchTexts={getSearchTexts}
      Row={SponsorRow}
      emptyState={EMPTY_STATE}
      newAction={{ title: 'New sponsor', onPress: () => openNewRecord('sponsors') }}
    />
  );
}
