import { NotFoundState } from '@src/ui/NotFoundState';
import { StackScreen } from '@src/ui/Screen';

export function NotFoundScreen() {
  return (
    <StackScreen title="Drawbar">
      <NotFoundState subject="Page" />
    </StackScreen>
  );
}
