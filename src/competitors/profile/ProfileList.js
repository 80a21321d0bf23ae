import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { openPointsRules } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { SectionHeader } from '@src/ui/SectionHeader';
import { VirtualList } from '@src/ui/VirtualList';

import { ClassSummaryCard } from './ClassSummaryCard';
import { GuestDriveCard } from './GuestDriveCard';
import { HistoryRow } from './HistoryRow';

const getCellType = (cell) => cell.type;

function listSectionCells(header, items) {
  if (items.length === 0) return [];
  const rows = items.map((item, index) => ({
    type: 'entry',
    id: item.entryId,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: 'header', id: header.title, header }, ...rows];
}

function listCells({ summaries, upcoming, history }, season) {
  const rulesAction = { title: 'How points work', onPress: () => openPointsRules(season.id) };
  return [
    ...summaries.map((summary) => ({
      type: summary.isOwn ? 'summary' : 'guestDrive',
      id: summary.id,
      summary,
    })),
    ...listSectionCells({ title: 'Coming up' }, upcoming),
    ...listSectionCells({ title: 'Event history', action: rulesAction }, history),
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

  const cells = useMemo(() => listCells(profileSeason, season), [profileSeason, season]);
  const context = useMemo(() => {
    const items = [...profileSeason.upcoming, ...profileSeason.history];
    const hasSeveralVehicles = items.some(({ vehicleId }) => vehicleId !== items[0].vehicleId);
    return { competitorId, season, hasSeveralVehicles };
  }, [competitorId, season, profileSeason]);

  function renderCell({ item: cell }) {
    if (cell.type === 'summary') return <ClassSummaryCard summary={cell.summary} season={season} />;
    if (cell.type === 'guestDrive')
      return <GuestDriveCard summary={cell.summary} season={season} />;
    if (cell.type === 'header') return <SectionHeader {...cell.header} style={styles.header} />;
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

  return <VirtualList data={cells} getItemType={getCellType} renderItem={renderCell} {...props} />;
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xl, marginBottom: spacing.md },
});
