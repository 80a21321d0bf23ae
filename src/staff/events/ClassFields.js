import { useWatch } from 'react-hook-form';

import { useSeasonClasses } from '@src/data/classes';
import { Button } from '@src/ui/Button';
import { RowGroup } from '@src/ui/Card';
import { Icon } from '@src/ui/Icon';
import { ListRow } from '@src/ui/ListRow';
import { SectionHeader } from '@src/ui/SectionHeader';

import { formatClassDetails } from '../classes/classText';
import { FieldHint } from '../fields/FieldHint';
import { useFormField } from '../fields/useFormField';
import { openNewRecord } from '../routes';
import { RunningOrderRow } from './RunningOrderRow';

function AddClassRow({ pullClass, onPress }) {
  return (
    <ListRow
      title={pullClass.name}
      subtitle={formatClassDetails(pullClass)}
      label={`Add ${pullClass.name}`}
      trailing={<Icon name="add-circle" size={24} color="accent" />}
      onPress={onPress}
    />
  );
}

/** The `classIds` field. `eventClasses` are the stored ones, for their status. */
export function ClassFields({ eventClasses }) {
  const seasonId = useWatch({ name: 'seasonId' });
  const { value, onChange, isReadOnly } = useFormField('classIds');
  const { data: classes } = useSeasonClasses(seasonId);
  const header = <SectionHeader title="Classes in running order" />;
  if (!classes) {
    return (
      <>
        {header}
        <FieldHint>Waiting for the season’s classes…</FieldHint>
      </>
    );
  }

  const chosenClasses = value.flatMap((classId) => classes.filter(({ id }) => id === classId));
  const classIds = chosenClasses.map(({ id }) => id);
  const otherClasses = classes.filter(({ id }) => !classIds.includes(id));
  const getStatus = (id) => eventClasses.find(({ classId }) => classId === id)?.status ?? 'pending';
  const omitClass = (classId) => classIds.filter((id) => id !== classId);
  const addClasses = (addedClasses) => onChange([...classIds, ...addedClasses.map(({ id }) => id)]);

  function moveClass(classId, targetIndex) {
    const nextIds = omitClass(classId);
    nextIds.splice(targetIndex, 0, classId);
    onChange(nextIds);
  }

  return (
    <>
      {header}
      {chosenClasses.length > 0 ? (
        <RowGroup>
          {chosenClasses.map(({ id, name }, index) => (
            <RunningOrderRow
              key={id}
              name={name}
              status={getStatus(id)}
              index={index}
              count={chosenClasses.length}
              onMove={isReadOnly ? undefined : (targetIndex) => moveClass(id, targetIndex)}
              onRemove={() => onChange(omitClass(id))}
            />
          ))}
        </RowGroup>
      ) : (
        <FieldHint>No classes yet. The event needs one before it can start.</FieldHint>
      )}
      {!isReadOnly && otherClasses.length > 0 && (
        <>
          <SectionHeader
            title="Not in this event"
            action={{ title: 'Add all', onPress: () => addClasses(otherClasses) }}
          />
          <RowGroup>
            {otherClasses.map((pullClass) => (
              <AddClassRow
                key={pullClass.id}
                pullClass={pullClass}
                onPress={() => addClasses([pullClass])}
              />
            ))}
          </RowGroup>
        </>
      )}
      {!isReadOnly && otherClasses.length === 0 && (
        <Button
          title="New class"
          icon="add"
          variant="secondary"
          onPress={() => openNewRecord('classes', { seasonId })}
        />
      )}
    </>
  );
}
