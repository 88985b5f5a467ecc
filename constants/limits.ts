export const FEED_RADIUS_M = 5000;
export const DUPLICATE_RADIUS_M = 100;
export const DEFAULT_SITE_RADIUS_M = 200;
export const LOW_ACCURACY_THRESHOLD_M = 100;

export const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_REASON_LENGTH = 500;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_REPORT_PHOTO_COUNT = 3;
