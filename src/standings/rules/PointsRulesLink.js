import { openPointsRules } from '@src/navigation/routes';
import { Card } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';

import { summarizeRules } from './describeRules';

export function PointsRulesLink({ season }) {
  return (
    <Card>
      <ListRow
        icon="information-circle-outline"
        title="How points work"
        subtitle={summarizeRules(season)}
        hasChevron
        onPress={() => openPointsRules(season.id)}
      />
    </Card>
  );
}
