import { createSlug } from './classEntries.js';
import { buildSponsor } from './documents.js';

const SPONSORS = [
  {
    name: 'Three Rivers Implement',
    tier: 'title',
    description:
      'Family-owned since 1962, with sales, parts and field service from five stores. Three Rivers supplies the tow tractors at every pull.',
    hasLogo: true,
  },
  {
    name: 'Coulee Seed Co.',
    tier: 'gold',
    description: 'Corn, soybean and alfalfa seed bred for ridge and valley ground.',
    hasLogo: true,
  },
  {
    name: 'Ridgeline Diesel',
    tier: 'gold',
    description: 'Injection pumps, turbochargers and dyno time for pullers and for work trucks.',
    hasLogo: true,
  },
  {
    name: 'Bluff Country Bank',
    tier: 'silver',
    description: 'Farm and equipment loans from people who know the farm.',
    hasLogo: true,
  },
  { name: 'Halvorson Tire', tier: 'silver', description: 'Cut tires and on-farm tire service.' },
  { name: 'Kickapoo Creamery', tier: 'supporting', description: 'Fresh curds at every pull.' },
  { name: 'Pagel Welding', tier: 'supporting', description: 'Hitches, roll cages and repairs.' },
  { name: "Dot's Diner", tier: 'supporting', description: '', website: '' },
];

/** `logoOrigin` is a server of dev/public. */
export function buildSponsors(logoOrigin) {
  const sponsors = SPONSORS.map(({ hasLogo, ...fields }, sort) => {
    const id = createSlug(fields.name);
    const logoUrl = hasLogo ? `${logoOrigin}/logos/${id}.svg` : '';
    return buildSponsor({ id, sort, logoUrl, website: `https://${id}.example`, ...fields });
  });
  return Object.assign({}, ...sponsors);
}
