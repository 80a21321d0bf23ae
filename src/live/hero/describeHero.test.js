import { DEFAULT_SEASON_OPTIONS } from '@domain/seasonOptions';

import { buildLiveClass } from '../../../tests/support/liveClass';
import { describeHero } from './describeHero';

function describeClass(fields, seasonFields) {
  const season = { ...DEFAULT_SEASON_OPTIONS, ...seasonFields };
  return describeHero(buildLiveClass(fields), season, { isIdle: false });
}

describe('describeHero', () => {
  test('abbreviates the name of the driver to beat', () => {
    const entries = [{ driver: 'Ike de Boer', pulls: [300] }, []];

    expect(describeClass({ entries }).figureNote).toBe('I. de Boer');
  });

  test('has no distance to beat before the first hook', () => {
    expect(describeClass({ entries: [[]] }).figureNote).toBe('No mark yet');
  });

  test('does not make an exhibition pull the distance to beat', () => {
    const entries = [{ pulls: [330], exhibition: true }, 300, []];

    expect(describeClass({ entries }).figure).toBe('300.00');
  });

  test('asks to match a full pull', () => {
    expect(describeClass({ entries: ['FP', []] }).figureLabel).toBe('To match');
  });

  test('takes the distance to beat from the pull-off round', () => {
    expect(describeClass({ entries: [['FP', 295], 'FP', 318] })).toMatchObject({
      overline: 'Now pulling · Pull-off',
      title: 'Driver 2',
      figure: '295.00',
    });
  });

  test('numbers the second pull-off round', () => {
    const entries = [
      ['FP', 'FP'],
      ['FP', 'FP'],
    ];

    expect(describeClass({ entries }).overline).toBe('Now pulling · Pull-off 2');
  });

  test('counts hooks without the gaps in hookOrder', () => {
    expect(describeClass({ entries: [300, { hookOrder: 9 }] }).overline).toBe(
      'Now pulling · Hook 2',
    );
  });

  test('calls nobody to pull in a class that has not started', () => {
    expect(describeClass({ status: 'pending', entries: [[]] }).overline).toBe('First to pull');
  });

  test('shows the leader as unofficial until the class is final', () => {
    expect(describeClass({ entries: [280, 300] })).toMatchObject({
      title: 'Driver 2',
      figureLabel: 'Unofficial',
    });
  });

  test('names both drivers of a shared win', () => {
    expect(describeClass({ status: 'final', entries: [300, 300] })).toMatchObject({
      overline: 'Tied for the win',
      title: 'Driver 1 & Driver 2',
    });
  });

  test('names no winner when every pull is disqualified', () => {
    expect(describeClass({ status: 'final', entries: ['DQ'] }).title).toBe('No placings');
  });

  test('states the rain-out points of the season', () => {
    const hero = describeClass({ status: 'cancelled', entries: [[]] }, { rainOutPoints: 5 });

    expect(hero.subtitle).toBe('Entries get 5 rain-out points.');
  });
});
