import { Figure } from '@src/ui/Figure';
import { Text } from '@src/ui/Text';

/** ListRow's props for a figure and its note: beside the name, or under it when the text is large. */
export function renderFigureSlots({ value, note, isTextLarge }) {
  if (!isTextLarge) return { trailing: <Figure value={value} note={note} /> };
  return {
    footer: (
      <>
        {value !== '' && <Text variant="figure">{value}</Text>}
        {note !== '' && (
          <Text variant="secondaryStrong" color="secondaryText">
            {note}
          </Text>
        )}
      </>
    ),
  };
}
