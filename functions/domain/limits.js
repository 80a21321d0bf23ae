/** Bounds of stored values. firestore.rules repeats them, and the rules tests compare the two. */

export const MAX_NAME_LENGTH = 80;
export const MAX_PERSON_NAME_LENGTH = 40;
export const MAX_DRIVER_NAME_LENGTH = 2 * MAX_PERSON_NAME_LENGTH + 1;
export const MAX_STATE_LENGTH = 20;
export const MAX_ADDRESS_LENGTH = 120;
export const MAX_PRICE_LABEL_LENGTH = 40;
export const MAX_ADMISSION_SUMMARY_LENGTH = 160;
export const MAX_DQ_REASON_LENGTH = 120;
export const MAX_NOTICE_LENGTH = 280;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_URL_LENGTH = 500;
export const MAX_EMAIL_LENGTH = 254;

export const MIN_YEAR = 1950;
export const MAX_YEAR = 2100;
export const MAX_POINTS = 1000;
export const MAX_POINTS_TABLE_LENGTH = 72;
export const MAX_COUNTED_EVENT_LIMIT = 100;
export const MAX_WEIGHT_LIMIT_LB = 100000;
export const MAX_PRICE_CENTS = 1000000;
export const MAX_PRICE_COUNT = 20;
export const MAX_SORT = 9999;
export const MAX_HOOK_ORDER = 9999;
export const MAX_ATTEMPT = 20;
export const MAX_DISTANCE_MILLI_FT = 999990;
