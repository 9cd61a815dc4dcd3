import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import { DAY_MS } from '@/lib/format/time';
import { getAtisId, getAtisSequence } from '@/lib/weather/atisReports';
import type { AtisReport } from '@/services/api/generated';
import { createPersistedStore } from './persistedStore';

const MARKER_RETENTION_MS = 7 * DAY_MS;

/** The last two reports of one airport and sequence that the user has read. */
const readMarkerSchema = z.object({ latestId: z.string(), previousId: z.string().nullable(), readAtMs: z.number() });
const atisReadSchema = z.object({ markers: z.record(z.string(), readMarkerSchema) });

type AtisReadState = z.infer<typeof atisReadSchema>;

export const useAtisReadStore = createPersistedStore<AtisReadState>({
  key: 'atisRead',
  version: 1,
  schema: atisReadSchema,
  initialState: { markers: {} },
});

function getMarkerKey(report: AtisReport): string {
  return `${report.icao}:${getAtisSequence(report)}`;
}

export function isAtisUnread({ markers }: AtisReadState, report: AtisReport): boolean {
  return markers[getMarkerKey(report)]?.latestId !== getAtisId(report);
}

/** Returns the identifier of the last report that the user read before `report`. */
export function getPreviouslyReadId(state: AtisReadState, report: AtisReport): string | null {
  const marker = state.markers[getMarkerKey(report)];
  if (marker === undefined) return null;
  return isAtisUnread(state, report) ? marker.latestId : marker.previousId;
}

export function markAtisRead(report: AtisReport, nowMs: number): void {
  const state = useAtisReadStore.getState();
  if (!isAtisUnread(state, report)) return;
  const marker = { latestId: getAtisId(report), previousId: getPreviouslyReadId(state, report), readAtMs: nowMs };
  const retainedMarkers = omitBy(state.markers, ({ readAtMs }) => nowMs - readAtMs > MARKER_RETENTION_MS);
  useAtisReadStore.setState({
    markers: { ...retainedMarkers, [getMarkerKey(report)]: marker } as AtisReadState['markers'],
  });
}
