import { useWatch } from 'react-hook-form';

import { getFullName } from '@domain/competitorNames';
import { findLikelyDuplicate } from '@domain/duplicateCompetitors';
import { useCompetitors } from '@src/data/competitors';
import { Button } from '@src/ui/Button';
import { Notice } from '@src/ui/Notice';

import { useRecordFormContext } from '../form/RecordFormContext';
import { openRecord } from '../routes';

/** Does not block the save, since a father and son often share a name. */
export function DuplicateWarning() {
  const { recordId, record } = useRecordFormContext();
  const [firstName, lastName] = useWatch({ name: ['firstName', 'lastName'] });
  const { data: competitors = [] } = useCompetitors();
  if (record?.firstName === firstName && record.lastName === lastName) return null;

  const otherCompetitors = competitors.filter(({ id }) => id !== recordId);
  const duplicate = findLikelyDuplicate({ firstName, lastName }, otherCompetitors);
  if (!duplicate) return null;

  const name = getFullName(duplicate);
  const origin = duplicate.hometown && ` of ${duplicate.hometown}`;
  return (
    <Notice
      tone="warning"
      icon="warning"
      message={`${name}${origin} is already on the roster. Save only if this is someone else.`}
      action={
        <Button
          title="View"
          label={`View ${name}`}
          variant="link"
          isCompact
          onPress={() => openRecord('competitors', duplicate.id)}
        />
      }
    />
  );
}
