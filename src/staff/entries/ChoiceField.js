import { Card } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';
import { SectionHeader } from '@src/ui/SectionHeader';

/** A section of the entry form: the `chosenRow` (ListRow's props), or `children` for a new record. */
export function ChoiceField({ subject, chosenRow, onChoose, children }) {
  const action = {
    title: chosenRow ? 'Change' : 'Choose existing',
    label: `Choose ${subject}`,
    onPress: onChoose,
  };
  return (
    <>
      <SectionHeader title={chosenRow ? subject : `New ${subject}`} action={action} />
      {chosenRow ? (
        <Card>
          <ListRow {...chosenRow} />
        </Card>
      ) : (
        children
      )}
    </>
  );
}
