import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSearch } from '@src/search/useSearch';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { RowGroup } from '@src/ui/Card';
import { Field } from '@src/ui/Field';
import { SearchField } from '@src/ui/SearchField';

import { CompetitorRow, getCompetitorSearchTexts } from '../competitors/CompetitorRow';
import { FieldHint } from '../fields/FieldHint';
import { useFormField } from '../fields/useFormField';

// As many rows as fit between the search box and the keyboard.
const MAX_MATCH_COUNT = 4;

function OwnerSearch({ competitors, error, onSelect }) {
  const [queryText, setQueryText] = useState('');
  const matches = useSearch(competitors, getCompetitorSearchTexts, queryText);
  const hiddenCount = matches.length - MAX_MATCH_COUNT;
  return (
    <>
      <SearchField
        label="Search competitors"
        value={queryText}
        error={error}
        onChangeText={setQueryText}
        style={styles.search}
      />
      {matches.length > 0 ? (
        <RowGroup>
          {matches.slice(0, MAX_MATCH_COUNT).map((competitor) => (
            <CompetitorRow
              key={competitor.id}
              competitor={competitor}
              onPress={() => onSelect(competitor.id)}
            />
          ))}
        </RowGroup>
      ) : (
        <FieldHint>No competitor has that name. Add them under Competitors first.</FieldHint>
      )}
      {hiddenCount > 0 && <FieldHint>{`Search to find ${hiddenCount} more.`}</FieldHint>}
    </>
  );
}

/** The `competitorId` field. A stored vehicle keeps its owner, so there it `isLocked`. */
export function OwnerField({ competitors, isLocked }) {
  const { value, onChange, error, isReadOnly, anchorProps } = useFormField('competitorId', {
    isLocked,
  });
  const owner = competitors.find(({ id }) => id === value);
  const changeButton = (
    <Button
      title="Change"
      label="Change owner"
      variant="link"
      isCompact
      onPress={() => onChange('')}
    />
  );

  return (
    <View {...anchorProps}>
      <Field label="Owner" hint={owner && 'Any driver can be entered with this vehicle.'}>
        {owner && (
          <RowGroup>
            <CompetitorRow competitor={owner} hasControls trailing={!isReadOnly && changeButton} />
          </RowGroup>
        )}
        {!owner && !isReadOnly && (
          <OwnerSearch competitors={competitors} error={error?.message} onSelect={onChange} />
        )}
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: 0, marginBottom: spacing.xs },
});
