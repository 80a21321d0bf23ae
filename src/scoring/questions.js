import { formatCount } from '@src/format/text';

export function buildStartEventQuestion(event) {
  return {
    title: `Start ${event.name}?`,
    message: 'It goes live for everyone, and can’t go back to scheduled.',
    confirmTitle: 'Start event',
  };
}

export function buildEndEventQuestion(event, openClassNames) {
  return {
    title: `End ${event.name}?`,
    message: `Rained out, with no placement points: ${openClassNames.join(', ')}. Finalize a class first if its hooks should count.`,
    confirmTitle: 'End event',
  };
}

export function buildCancelClassQuestion({ pullClass, season }) {
  const points =
    season.rainOutPoints > 0
      ? `each entry gets ${formatCount(season.rainOutPoints, 'rain-out point')}`
      : 'nobody gets points';
  return {
    title: `Cancel ${pullClass.name}?`,
    message: `Fans see “Rained out”, and ${points}. You can reopen it later.`,
    confirmTitle: 'Cancel class',
    cancelTitle: 'Keep class',
  };
}

export function buildReopenClassQuestion({ pullClass }) {
  return {
    title: `Reopen ${pullClass.name}?`,
    message:
      'Its points leave the standings until you finalize it, and the event is live. Correcting a hook doesn’t need this.',
    confirmTitle: 'Reopen class',
  };
}
