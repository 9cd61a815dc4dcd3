export const MAX_AIRFRAME_COUNT = 100;
export const RETENTION_DAY_COUNT = 90;

export const AIRFRAME_LIMIT_MESSAGE = `History is full at ${MAX_AIRFRAME_COUNT} aircraft. Delete one to add another.`;
