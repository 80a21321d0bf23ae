import { Fragment } from 'react';

import { formatAttempt } from '@src/format/pull';
import { RowGroup } from '@src/ui/Card';
import { SectionHeader } from '@src/ui/SectionHeader';

import { PullRow } from './PullRow';
import { listRounds } from './pullLists';

/** Every entry of the class in running order, round by round. Other props go to each PullRow. */
export function RoundList({ scoringClass, ...rowProps }) {
  return listRounds(scoringClass).map(({ attempt, entries }) => (
    <Fragment key={attempt}>
      <SectionHeader title={`${formatAttempt(attempt)}, in hook order`} />
      <RowGroup>
        {entries.map((entry) => (
          <PullRow
            key={entry.id}
            scoringClass={scoringClass}
            pull={{ entry, attempt }}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
