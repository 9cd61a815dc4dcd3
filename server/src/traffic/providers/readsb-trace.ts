import { secondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { parseRecords } from '../../upstream/parse-records.js';
import type { Trace, TraceSample } from '../traffic.sources.js';
import {
  altitudeSchema,
  callsignSchema,
  directionSchema,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
  speedSchema,
  toLenient,
  verticalRateSchema,
} from './readsb-fields.js';

/** The altimeter setting appears on some points only. It is carried forward, but not across a longer gap. */
const MAX_CARRY_SECONDS = 300;
/** An altimeter set within 1 hPa of this value can be on the standard setting, which says nothing about QNH. */
const STANDARD_SETTING_HPA = 1013.25;
const MAX_EPOCH_SECONDS = 1e10;

const detailsSchema = z.object({ flight: callsignSchema, nav_qnh: toLenient(z.number().min(940).max(1060)) });

const pointSchema = z.tuple(
  [
    z.number().min(-secondsInWeek).max(secondsInWeek),
    latitudeSchema,
    longitudeSchema,
    altitudeSchema,
    speedSchema,
    directionSchema,
    z.unknown(),
    verticalRateSchema,
    toLenient(detailsSchema),
  ],
  z.unknown(),
);

/** Converts a readsb trace file into samples. */
export const traceResponseSchema = z
  .object({
    timestamp: z.number().min(0).max(MAX_EPOCH_SECONDS),
    trace: z.array(z.unknown()),
    r: labelSchema,
    t: labelSchema,
  })
  .transform(({ timestamp, trace, r, t }): Trace => ({
    registration: r,
    type: t,
    samples: convertPoints(parseRecords(trace, pointSchema), timestamp),
  }));

function convertPoints(points: z.infer<typeof pointSchema>[], startSeconds: number): TraceSample[] {
  const samples: TraceSample[] = [];
  for (const [offsetSeconds, lat, lon, altitude, gsKt, trackDeg, , vsFpm, details] of points) {
    const timeMs = (startSeconds + offsetSeconds) * 1000;
    const previous = samples.at(-1);
    const carried = previous && timeMs - previous.timeMs <= MAX_CARRY_SECONDS * 1000 ? previous : null;
    const settingHpa = details?.nav_qnh ?? carried?.qnhHpa ?? STANDARD_SETTING_HPA;
    const onGround = altitude === 'ground';
    samples.push({
      timeMs,
      lat,
      lon,
      altFt: onGround ? null : altitude,
      gsKt,
      trackDeg,
      vsFpm: onGround ? null : vsFpm,
      onGround,
      callsign: details?.flight ?? previous?.callsign ?? null,
      qnhHpa: Math.abs(settingHpa - STANDARD_SETTING_HPA) < 1 ? undefined : settingHpa,
    });
  }
  return samples;
}
