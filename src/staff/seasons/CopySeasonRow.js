import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useSeasonClasses } from '@src/data/classes';
import { formatCount } from '@src/format/text';
import { Button } from '@src/ui/Button';
import { RowGroup } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';
import { Notice } from '@src/ui/Notice';

import { getScoringValues } from './seasonValues';

/** Fills a new season's form with the points, options and classes of `sourceSeason`. */
export function CopySeasonRow({ sourceSeason }) {
  const { getValues, setValue } = useFormContext();
  const { data: classes } = useSeasonClasses(sourceSeason.id);
  const [replacedValues, setReplacedValues] = useState(null);
  const contents = `points, options and ${formatCount(classes?.length ?? 0, 'class', 'classes')}`;

  function setValues(values) {
    for (const [name, value] of Object.entries(values))
      setValue(name, value, { shouldDirty: true });
  }

  function copySeason() {
    const values = { ...getScoringValues(sourceSeason), copiedClasses: classes };
    setReplacedValues(Object.fromEntries(Object.keys(values).map((key) => [key, getValues(key)])));
    setValues(values);
  }

  function undoCopy() {
    setValues(replacedValues);
    setReplacedValues(null);
  }

  if (replacedValues) {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        message={`Copied the ${sourceSeason.year} ${contents}.`}
        action={<Button title="Undo" variant="link" isCompact onPress={undoCopy} />}
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="copy-outline"
        title="Copy from last season"
        subtitle={classes ? `The ${sourceSeason.year} ${contents}` : 'Loading its classes…'}
        disabled={!classes}
        onPress={copySeason}
      />
    </RowGroup>
  );
}
