import { Button } from '@src/ui/Button';

/** Undoes the last change, for as long as that is possible. Other props go to Button. */
export function UndoButton({ actions: { undoName, undoLastChange }, ...props }) {
  if (!undoName) return null;
  return (
    <Button
      title={`Undo ${undoName}`}
      icon="arrow-undo"
      isCompact
      onPress={undoLastChange}
      {...props}
    />
  );
}
