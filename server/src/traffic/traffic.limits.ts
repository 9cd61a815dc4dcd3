export const MAX_RADIUS_NM = 250;
/** The app's map polls at this interval, so a younger position needs no request. */
export const POLL_INTERVAL_MS = 10_000;
/** The app's map drops an aircraft whose position is older than this. */
export const MAP_POSITION_LIFETIME_MS = 300_000;
