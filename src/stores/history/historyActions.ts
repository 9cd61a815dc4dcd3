import { getAirframeTitle, type Airframe } from '@/lib/history/airframe';
import { AIRFRAME_LIMIT_MESSAGE } from '@/lib/history/historyLimits';
import { removeLegsFromDay, restoreLegsToDay, type LegDay } from '@/lib/history/legDay';
import type { ApiClient } from '@/services/api/apiClient';
import type { Leg } from '@/services/api/generated/types.gen';
import { getNowMs } from '../clockStore';
import { showToast, showUndoToast } from '../toastStore';
import { findAirframe, getAirframes, insertAirframe, removeAirframe } from './airframeStore';
import { removeDays, updateDays } from './legStore';
import { refreshAirframeNames, refreshRecentLegs } from './refreshHistory';

type AirframeIdentity = Pick<Airframe, 'icao24'> & Partial<Pick<Airframe, 'registration' | 'type'>>;

function insertOrShowLimit(airframe: Airframe, index?: number): boolean {
  const isInserted = insertAirframe(airframe, index);
  if (!isInserted) showToast({ message: AIRFRAME_LIMIT_MESSAGE });
  return isInserted;
}

/**
 * Puts the airframe at the top of History at once, then fetches its legs. When History is full, it tells the user and
 * resolves with false. A failed request is left to the next refresh.
 */
export async function addToHistory(
  api: ApiClient,
  { icao24, registration = null, type = null }: AirframeIdentity,
): Promise<boolean> {
  const airframe = findAirframe(icao24) ?? {
    icao24,
    registration,
    type,
    typeName: null,
    airlineName: null,
    addedAtMs: getNowMs(),
    refreshedAtMs: null,
    latestLeg: null,
  };
  if (!insertOrShowLimit(airframe)) return false;
  await Promise.allSettled([refreshRecentLegs(api, icao24), refreshAirframeNames(api, icao24)]);
  return true;
}

async function restoreAirframe(airframe: Airframe, index: number, days: LegDay[]): Promise<void> {
  if (!insertOrShowLimit(airframe, index)) return;
  const dates = days.map(({ date }) => date);
  await updateDays(airframe.icao24, dates, () => days);
}

/** Offers Undo, which returns the airframe to its position with its legs. */
export async function deleteAirframe(airframe: Airframe): Promise<void> {
  const index = getAirframes().findIndex(({ icao24 }) => icao24 === airframe.icao24);
  if (index < 0) return;
  removeAirframe(airframe.icao24);
  const days = await removeDays(airframe.icao24);
  showUndoToast(`${getAirframeTitle(airframe)} deleted`, () => void restoreAirframe(airframe, index, days));
}

/** Deletes legs of one airframe, and offers Undo with `message`. */
export async function deleteLegs(icao24: string, legs: readonly Leg[], message: string): Promise<void> {
  const dates = [...new Set(legs.map(({ date }) => date))];
  await updateDays(icao24, dates, (days) => days.map((day) => removeLegsFromDay(day, legs)));
  showUndoToast(
    message,
    () => void updateDays(icao24, dates, (days) => days.map((day) => restoreLegsToDay(day, legs))),
  );
}
