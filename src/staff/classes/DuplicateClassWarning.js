import { useWatch } from 'react-hook-form';

import { normalizeText } from '@domain/normalizeText';
import { useSeasonClasses } from '@src/data/classes';
import { Notice } from '@src/ui/Notice';

import { useRecordFormContext } from '../form/RecordFormContext';

/** Does not block the save, since two weights of a class can share a name. */
export function DuplicateClassWarning() {
  const { recordId } = useRecordFormContext();
  const [name, seasonId] = useWatch({ name: ['name', 'seasonId'] });
  const { data: classes = [] } = useSeasonClasses(seasonId);
  const duplicate = classes.find(
    (pullClass) =>
      pullClass.id !== recordId && normalizeText(pullClass.name) === normalizeText(name),
  );
  if (!duplicate) return null;

  return (
    <Notice
      tone="warning"
      icon="warning"
      message={`This season already has ${duplicate.name}. A second class gets its own standings.`}
    />
  );
}
