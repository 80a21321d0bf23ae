export const ROLES = ['staff', 'scorekeeper'];

export const VEHICLE_TYPES = ['tractor', 'truck'];

/** In display order, most prominent first. */
export const SPONSOR_TIERS = ['title', 'gold', 'silver', 'supporting'];
