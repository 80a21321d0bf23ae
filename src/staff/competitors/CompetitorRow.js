import { getFullName } from '@domain/competitorNames';
import { joinPhrases } from '@src/format/text';
import { Avatar } from '@src/ui/Avatar';
import { BadgedRow } from '@src/ui/BadgedRow';

export const getCompetitorSearchTexts = (competitor) => [
  getFullName(competitor),
  competitor.hometown,
];

export function CompetitorRow({ competitor, ...props }) {
  const name = getFullName(competitor);
  return (
    <BadgedRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={competitor.hometown}
      label={joinPhrases(name, competitor.hometown, !competitor.active && 'inactive')}
      badge={!competitor.active && { label: 'Inactive' }}
      {...props}
    />
  );
}
