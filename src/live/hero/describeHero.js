import { formatAttempt, formatPull, formatPullOffs, formatPullWithUnit } from '@src/format/pull';
import { formatCount, formatOrdinal, joinDetails, joinPhrases } from '@src/format/text';

import { findLastHook } from '../hookAge';

/** "Ike de Boer" is "I. de Boer". */
function abbreviateName(fullName) {
  const [firstName, ...lastNames] = fullName.split(' ');
  return lastNames.length === 0 ? fullName : `${[...firstName][0]}. ${lastNames.join(' ')}`;
}

function describeRound({ isPullOff, attempt, runningOrder, nowPulling }) {
  if (isPullOff) return formatAttempt(attempt);
  return `Hook ${runningOrder.findIndex((row) => row.entryId === nowPulling.id) + 1}`;
}

function describeToBeat(toBeat, decimalCount) {
  if (!toBeat) return { figureLabel: 'To beat', figure: '–', figureNote: 'No mark yet' };
  const figureLabel = toBeat.fullPull ? 'To match' : 'To beat';
  const { driverName } = toBeat.entry;
  return {
    figureLabel,
    figure: formatPull(toBeat, decimalCount),
    figureNote: abbreviateName(driverName),
    figureSentence: `${figureLabel}: ${formatPullWithUnit(toBeat, decimalCount)} by ${driverName}`,
  };
}

function describeNextPull(overline, progress, decimalCount) {
  const { driverName, vehicleName, exhibition } = progress.nowPulling;
  return {
    overline,
    title: driverName,
    subtitle: joinDetails(vehicleName, exhibition && 'Exhibition'),
    ...describeToBeat(progress.toBeat, decimalCount),
  };
}

function describeLeaders({ name, status, progress }, decimalCount) {
  const isFinal = status === 'final';
  const leaders = progress.ranking.filter((row) => row.position === 1);
  if (leaders.length === 0) {
    return { overline: name, title: 'No placings', subtitle: 'Nobody has a pull that counts.' };
  }

  const [{ pulls, isShared }] = leaders;
  const [mainPull] = pulls;
  const pullOffs = formatPullOffs(pulls, decimalCount);
  const winnerLabel = isShared ? 'Tied for the win' : `${name} winner`;
  const leaderLabel = isShared ? 'Tied for the lead' : 'Leader · all have pulled';
  return {
    overline: isFinal ? winnerLabel : leaderLabel,
    title: leaders.map(({ entry }) => entry.driverName).join(' & '),
    subtitle: leaders.map(({ entry }) => entry.vehicleName).join(' & '),
    icon: isFinal ? 'trophy' : undefined,
    figureLabel: isFinal ? 'Final' : 'Unofficial',
    figure: formatPull(mainPull, decimalCount),
    figureNote: pullOffs,
    figureSentence: joinPhrases(formatPullWithUnit(mainPull, decimalCount), pullOffs),
  };
}

function describeRainOut(liveClass, { rainOutPoints }) {
  return {
    overline: liveClass.name,
    title: 'Rained out',
    subtitle:
      rainOutPoints > 0
        ? `Entries get ${formatCount(rainOutPoints, 'rain-out point')}.`
        : 'No points are awarded.',
    icon: 'rainy',
  };
}

/** In a long class, the row of the last hook is often off the screen. */
function describeLastHook({ hooks, progress }, decimalCount) {
  const hook = findLastHook(hooks);
  const row = hook && progress.ranking.find(({ entryId }) => entryId === hook.entryId);
  if (!row) return { text: 'Waiting for the first hook', result: '' };
  const { entry, position, isShared } = row;
  return {
    text: `Last hook: ${entry.driverName}`,
    result: joinDetails(
      formatPullWithUnit(hook, decimalCount),
      position && (isShared ? `T${position}` : formatOrdinal(position)),
      entry.exhibition && 'Exhibition',
    ),
  };
}

/**
 * The words of a class's hero card: `overline` (after an optional `icon`), `title` and `subtitle`,
 * and beside them an optional `figure` between its `figureLabel` and `figureNote`.
 * `figureSentence` is the figure as a screen reader says it. A pulling class has a `lastHook`.
 */
export function describeHero(liveClass, season, { isIdle }) {
  const { status, progress } = liveClass;
  const decimalCount = season.distanceDecimalCount;
  if (status === 'cancelled') return describeRainOut(liveClass, season);
  if (status === 'final') return describeLeaders(liveClass, decimalCount);

  const lastHook = status === 'pulling' ? describeLastHook(liveClass, decimalCount) : null;
  if (progress.isComplete) return { ...describeLeaders(liveClass, decimalCount), lastHook };
  if (status === 'pending') return describeNextPull('First to pull', progress, decimalCount);

  const overline = joinDetails(isIdle ? 'Up next' : 'Now pulling', describeRound(progress));
  return { ...describeNextPull(overline, progress, decimalCount), lastHook };
}
