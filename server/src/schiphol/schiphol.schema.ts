import { z } from 'zod';

const MAX_FOCUS_FLIGHT_COUNT = 20;

const timeSchema = z.iso.datetime();

export const flightIdSchema = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2}-(dep|arr)-[A-Z0-9]{3,8}$/i, 'must be a flight id such as 2027-01-10-dep-KL1017')
  .describe('Scheduled date in Amsterdam, direction and operating flight number: 2027-01-10-dep-KL1017');

export const slotFlightSchema = z
  .object({
    id: flightIdSchema,
    flightNo: z.string().describe('Operating flight number without leading zeros'),
    codeshares: z.array(z.string()),
    direction: z.enum(['dep', 'arr']).meta({ id: 'FlightDirection' }),
    airportIata: z.string().nullable().describe('Destination of a departure, origin of an arrival'),
    airportIcao: z.string().nullable(),
    city: z.string().nullable(),
    registration: z.string().nullable().describe('Upper case, without a hyphen'),
    scheduled: timeSchema,
    estimated: timeSchema.nullable().describe('Public estimate of off-block or landing; never the TOBT'),
    actual: timeSchema.nullable().describe('Off-block time of a departure, landing time of an arrival'),
    status: z
      .enum(['scheduled', 'boarding', 'departed', 'landed', 'delayed', 'cancelled', 'diverted'])
      .meta({ id: 'SlotFlightStatus' }),
    gate: z.string().nullable(),
    gateState: z.enum(['open', 'boarding', 'closing', 'closed']).nullable().describe('Set while `status` is boarding'),
    belt: z.string().nullable(),
    fetchedAt: timeSchema.describe('Time of the last complete poll of the board'),
    isStale: z.boolean().describe('The latest poll of the board failed'),
    focus: z.boolean().describe('The request named this flight, so its slot times were looked up'),
    tobt: timeSchema.nullable(),
    tsat: timeSchema.nullable(),
    stand: z.string().nullable(),
    runway: z.string().nullable(),
    slotFetchedAt: timeSchema.nullable().describe('Time at which `tobt`, `tsat`, `stand` and `runway` were read'),
  })
  .meta({ id: 'SlotFlight' });
export type SlotFlight = z.infer<typeof slotFlightSchema>;
export type FlightDirection = SlotFlight['direction'];

export const boardQuerySchema = z.object({
  tab: z.enum(['focus', 'departed', 'arrived']),
  flightIds: z
    .string()
    .describe(`Comma-separated ids of at most ${MAX_FOCUS_FLIGHT_COUNT} flights, which the focus tab lists first`)
    .transform((text) => text.split(','))
    .pipe(z.array(flightIdSchema).max(MAX_FOCUS_FLIGHT_COUNT))
    .optional(),
});
export type BoardQuery = z.infer<typeof boardQuerySchema>;
export type BoardTab = BoardQuery['tab'];
