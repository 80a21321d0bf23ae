import { groupBy } from '@domain/collections';

import { TIER_DISPLAYS } from './sponsorTiers';

function buildTierItems([tier, sponsors]) {
  const { label, columnCount } = TIER_DISPLAYS[tier];
  const title = `${label} ${sponsors.length === 1 ? 'sponsor' : 'sponsors'}`;
  const items = [{ type: 'header', id: `header/${tier}`, title }];
  for (let index = 0; index < sponsors.length; index += columnCount) {
    const rowSponsors = sponsors.slice(index, index + columnCount);
    items.push({ type: 'row', id: rowSponsors[0].id, sponsors: rowSponsors, columnCount });
  }
  return items;
}

/** A header and grid rows for each tier. `sponsors` are in display order. */
export function buildGridItems(sponsors) {
  return [...groupBy(sponsors, (sponsor) => sponsor.tier)].flatMap(buildTierItems);
}
