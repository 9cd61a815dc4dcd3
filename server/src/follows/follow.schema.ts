import { z } from 'zod';
import { normalizeFlightNumber } from '../airlines/flight-number.js';
import { flightIdSchema } from '../schiphol/schiphol.schema.js';

const DEFAULT_DELAY_THRESHOLD_MIN = 15;
const MAX_DELAY_THRESHOLD_MIN = 240;
const MAX_KEY_LENGTH = 20;
const MAX_STATE_LENGTH = 4000;
export const ICAO24_PATTERN = /^[0-9a-f]{6}$/;

const timeSchema = z.iso.datetime();

export const followIdSchema = z.uuid().describe('Chosen by the app; unique within one device');

const followStateShape = {
  updatedAt: timeSchema.describe('Server time of the last change; of two states, the later one wins'),
  value: z.string().max(MAX_STATE_LENGTH).describe('Opaque: store it and send it back unchanged'),
};
export const followStateSchema = z.object(followStateShape).meta({ id: 'FollowState' });
export type FollowState = z.infer<typeof followStateSchema>;

const commonShape = {
  id: followIdSchema,
  startedAt: timeSchema.describe('A flight or slot follow expires 36 hours after this time'),
  showCard: z.boolean().default(true).describe('False for a bell alone: no Lock Screen card'),
  state: z
    .object(followStateShape)
    .refine(({ updatedAt }) => updatedAt.startsWith('20'), {
      path: ['updatedAt'],
      error: 'must be in the years 2000 to 2099',
    })
    .meta({ id: 'FollowStateInput' })
    .nullable()
    .default(null)
    .describe('The latest state that the app has adopted; null for a new follow'),
};

const delayShape = {
  notifyDelay: z.boolean().default(false).describe('Adds delay notifications; other events always notify'),
  delayThresholdMin: z.int().min(1).max(MAX_DELAY_THRESHOLD_MIN).default(DEFAULT_DELAY_THRESHOLD_MIN),
};

const flightFollowSchema = z
  .object({
    kind: z.literal('flight'),
    ...commonShape,
    ...delayShape,
    keyType: z.enum(['icao24', 'flightNumber']),
    key: z.string().trim().max(MAX_KEY_LENGTH).describe('An ICAO 24-bit address, or a flight number as typed'),
    referenceArrivalAt: timeSchema
      .nullable()
      .default(null)
      .describe('Arrival time that the user confirmed; the delay reference of a flight that is not on the board'),
    offAt: timeSchema.nullable().default(null).describe('Takeoff time of a flight that is followed while airborne'),
  })
  .refine(({ keyType, key }) => keyType !== 'icao24' || ICAO24_PATTERN.test(key.toLowerCase()), {
    path: ['key'],
    error: 'must be six hexadecimal digits when keyType is icao24',
  })
  .refine(({ keyType, key }) => keyType !== 'flightNumber' || normalizeFlightNumber(key) !== null, {
    path: ['key'],
    error: 'must be a flight number such as KL1001 when keyType is flightNumber',
  })
  .overwrite((follow) => ({
    ...follow,
    key: follow.keyType === 'icao24' ? follow.key.toLowerCase() : (normalizeFlightNumber(follow.key) ?? follow.key),
  }))
  .meta({ id: 'FlightFollow' });
export type FlightFollow = z.infer<typeof flightFollowSchema>;

const slotFollowSchema = z
  .object({ kind: z.literal('slot'), ...commonShape, ...delayShape, key: flightIdSchema })
  .describe('A departure or arrival of the Schiphol board')
  .meta({ id: 'SlotFollow' });
export type SlotFollow = z.infer<typeof slotFollowSchema>;

const airportFollowSchema = z
  .object({
    kind: z.literal('airport'),
    ...commonShape,
    key: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Za-z0-9]{4}$/, 'must be an ICAO code of four characters'),
    notifyEachLetter: z.boolean().default(false).describe('Adds a notification for each new ATIS letter'),
  })
  .meta({ id: 'AirportFollow' });
export type AirportFollow = z.infer<typeof airportFollowSchema>;

export const followSchema = z
  .discriminatedUnion('kind', [flightFollowSchema, slotFollowSchema, airportFollowSchema])
  .meta({ id: 'Follow' });
export type Follow = z.infer<typeof followSchema>;
export type FollowKind = Follow['kind'];

export const notificationKindSchema = z
  .enum([
    'cancellation',
    'diversion',
    'landing',
    'delay',
    'takeoff',
    'offBlock',
    'gate',
    'slot',
    'runway',
    'category',
    'letter',
  ])
  .describe('In order of importance')
  .meta({ id: 'FollowNotificationKind' });

export const followNotificationSchema = z
  .object({
    id: z
      .string()
      .describe('The same by push and by polling; show it under this identifier, so that a repeat replaces it'),
    followId: followIdSchema,
    kind: notificationKindSchema,
    title: z.string(),
    body: z.string(),
    link: z.string().describe('The rampside:// address that a tap opens'),
  })
  .meta({ id: 'FollowNotification' });
export type FollowNotification = z.infer<typeof followNotificationSchema>;
