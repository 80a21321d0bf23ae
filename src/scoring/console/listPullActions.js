import { MAIN_ATTEMPT } from '@domain/pulls';

import { findHook, isCounted } from '../scoringClass';

function listHookActions(pull, { isClosed }, actions) {
  return [
    { icon: 'create-outline', title: 'Edit hook', onPress: () => actions.editHook(pull) },
    !isClosed && {
      icon: 'refresh',
      title: 'Decline and re-pull',
      subtitle: 'This distance won’t count, even if it was longer',
      onPress: () => actions.declineHook(pull),
    },
    { icon: 'ban-outline', title: 'Void hook', onPress: () => actions.voidHook(pull) },
  ];
}

/** The ActionList items for an entry that is in line and does not pull at its turn. */
export function listSkipActions(pull, { progress }, actions) {
  const isMainPull = pull.attempt === MAIN_ATTEMPT;
  const isLastInLine = progress.queue.at(-1)?.id === pull.entry.id;
  return [
    pull.attempt === progress.attempt &&
      !isLastInLine && {
        icon: 'arrow-down',
        title: 'Drop to last',
        subtitle: 'Pulls after everyone else',
        onPress: () => actions.dropToLast(pull),
      },
    isMainPull && {
      icon: 'remove-circle-outline',
      title: 'Scratch',
      subtitle: 'Won’t pull in this class',
      onPress: () => actions.setScratched(pull, true),
    },
    !isMainPull && {
      icon: 'exit-outline',
      title: 'Did not return',
      subtitle: 'Finishes last in this pull-off',
      onPress: () => actions.saveDidNotReturn(pull),
    },
  ];
}

/** The ActionList items for any pull. `actions` is from useConsoleActions. */
export function listPullActions(pull, scoringClass, actions) {
  const { isClosed, status } = scoringClass;
  const hook = findHook(scoringClass, pull);
  if (isCounted(hook)) return listHookActions(pull, scoringClass, actions);
  // A pending class is closed only when its event was cancelled in advance.
  if (isClosed && status === 'pending') return [];

  const restoreAction = hook && {
    icon: 'arrow-undo-outline',
    title: 'Restore voided hook',
    onPress: () => actions.restoreHook(pull),
  };
  if (pull.entry.scratched) {
    const onPress = () => actions.setScratched(pull, false);
    return [{ icon: 'add-circle-outline', title: 'Put back in line', onPress }, restoreAction];
  }
  return [
    {
      icon: 'play-outline',
      title: isClosed ? 'Add hook' : 'Pull now',
      onPress: () => actions.callPull(pull),
    },
    ...(isClosed ? [] : listSkipActions(pull, scoringClass, actions)),
    restoreAction,
  ];
}
