import { formatCount, formatWeight, joinDetails, joinPhrases } from '@src/format/text';
import { BadgedRow } from '@src/ui/BadgedRow';
import { Icon } from '@src/ui/Icon';
import { CLASS_STATUSES } from '@src/ui/StatusBadge';

/** One class of an event. With entries it is a button that shows and hides them. */
export function ClassRow({ pullClass, entries, hasStatus, isExpanded, onToggle }) {
  const { name, vehicleType, weightLimitLb, status } = pullClass;
  const hasEntries = entries.length > 0;
  const activeCount = entries.filter((entry) => !entry.scratched).length;
  const badge = hasStatus ? CLASS_STATUSES[status] : null;
  const subtitle = joinDetails(
    weightLimitLb !== null && formatWeight(weightLimitLb),
    hasEntries && formatCount(activeCount, 'entry', 'entries'),
  );
  const chevron = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <BadgedRow
      icon={vehicleType}
      title={name}
      subtitle={subtitle}
      label={joinPhrases(name, subtitle, badge?.label)}
      badge={badge}
      trailing={hasEntries && <Icon name={chevron} size={18} color="secondaryText" />}
      aria-expanded={hasEntries ? isExpanded : undefined}
      onPress={hasEntries ? onToggle : undefined}
    />
  );
}
