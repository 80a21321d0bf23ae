import { getFullName } from '@domain/competitorNames';
import { joinPhrases } from '@src/format/text';
import { Avatar } from '@src/ui/Avatar';
import { Badge } from '@src/ui/Badge';
import { ListRow } from '@src/ui/ListRow';

export const getCompetitorSearchTexts = (competitor) => [
  getFullName(competitor),
  competitor.hometown,
];

export function CompetitorRow({ competitor, ...props }) {
  const name = getFullName(competitor);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={competitor.hometown}
      label={joinPhrases(name, competitor.hometown, !competitor.active && 'inactive')}
      trailing={!competitor.active && <Badge label="Inactive" />}
      {...props}
    />
  );
}
