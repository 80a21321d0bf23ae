import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';

import { useConfirm } from '@src/ui/ConfirmProvider';
import { goBack } from '@src/ui/Screen';

/**
 * Asks before the header's button, Android's back button or a swipe leaves a changed form.
 * Returns `finish()`, which leaves without asking.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(hasChanges && !isFinished, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'What you changed here hasn’t been saved.',
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // The effect runs after the render that lifted the guard.
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  return useCallback(() => setIsFinished(true), []);
}
