export const FIRST_HOOK_ID = 'event-pro-stock-1_1';
