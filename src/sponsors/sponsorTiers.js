/** How each of SPONSOR_TIERS is named and how large the grid draws it. */
export const TIER_DISPLAYS = {
  title: { label: 'Title', columnCount: 1, logoHeight: 140 },
  gold: { label: 'Gold', columnCount: 2, logoHeight: 104 },
  silver: { label: 'Silver', columnCount: 2, logoHeight: 84 },
  supporting: { label: 'Supporting', columnCount: 2, logoHeight: 64 },
};
