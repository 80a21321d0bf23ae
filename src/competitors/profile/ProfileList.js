import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PointsRulesLink } from '@src/standings/rules/PointsRulesLink';
import { spacing } from '@src/theme/metrics';
import { SectionHeader } from '@src/ui/SectionHeader';
import { VirtualList } from '@src/ui/VirtualList';
import { markCardEnds } from '@src/ui/markCardEnds';

import { ClassSummaryCard } from './ClassSummaryCard';
import { GuestDriveCard } from './GuestDriveCard';
import { HistoryRow } from './HistoryRow';

function listSectionCells(title, items) {
  if (items.length === 0) return [];
  const rows = markCardEnds(items.map((item) => ({ type: 'entry', id: item.entryId, item })));
  return [{ type: 'header', id: title, title }, ...rows];
}

function listCells({ summaries, upcoming, history }) {
  return [
    ...summaries.map((summary) => ({
      type: summary.isOwn ? 'summary' : 'guestDrive',
      id: summary.id,
      summary,
    })),
    ...listSectionCells('Coming up', upcoming),
    ...listSectionCells('Event history', history),
  ];
}

/** `profileSeason` is the result of buildProfileSeason. Other props go to VirtualList. */
export function ProfileList({ competitorId, season, profileSeason, ...props }) {
  // FlashList recycles row components, so a row cannot hold this state itself.
  const [expandedById, setExpandedById] = useState({});
  const toggleEntry = useCallback(
    (entryId) => setExpandedById((previous) => ({ ...previous, [entryId]: !previous[entryId] })),
    [],
  );

  const cells = useMemo(() => listCells(profileSeason), [profileSeason]);
  const context = useMemo(() => {
    const items = [...profileSeason.upcoming, ...profileSeason.history];
    const hasSeveralVehicles = items.some(({ vehicleId }) => vehicleId !== items[0].vehicleId);
    return { competitorId, season, hasSeveralVehicles };
  }, [competitorId, season, profileSeason]);

  function renderCell({ item: cell }) {
    if (cell.type === 'summary') return <ClassSummaryCard summary={cell.summary} season={season} />;
    if (cell.type === 'guestDrive')
      return <GuestDriveCard summary={cell.summary} season={season} />;
    if (cell.type === 'header') return <SectionHeader title={cell.title} style={styles.header} />;
    return (
      <HistoryRow
        item={cell.item}
        context={context}
        isFirst={cell.isFirst}
        isLast={cell.isLast}
        isExpanded={expandedById[cell.id] === true}
        onToggle={toggleEntry}
      />
    );
  }

  return (
    <VirtualList
      data={cells}
      renderItem={renderCell}
      ListFooterComponent={cells.length > 0 ? <PointsRulesLink season={season} /> : null}
      ListFooterComponentStyle={styles.footer}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xl, marginBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
