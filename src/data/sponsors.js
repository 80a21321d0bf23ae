import { SPONSOR_TIERS } from '@domain/enums';

import { compareByName, compareBySort } from './comparators';
import { encodeId } from './live/source';
import { useLiveQuery } from './live/useLiveQuery';

function compareSponsors(a, b) {
  const tierDifference = SPONSOR_TIERS.indexOf(a.tier) - SPONSOR_TIERS.indexOf(b.tier);
  return tierDifference || compareBySort(a, b) || compareByName(a, b);
}

export function useSponsors() {
  return useLiveQuery({ path: 'sponsors' }, { compare: compareSponsors });
}

export function useSponsor(sponsorId) {
  return useLiveQuery(sponsorId && { path: `sponsors/${encodeId(sponsorId)}` });
}
