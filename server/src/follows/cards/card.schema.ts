import { z } from 'zod';
import { followIdSchema } from '../follow.schema.js';

export const paletteSchema = z.enum(['dim', 'bright', 'system']).describe('The theme setting');
export type Palette = z.infer<typeof paletteSchema>;

const toneSchema = z
  .enum(['neutral', 'accent', 'good', 'warning', 'urgent'])
  .describe('The colour role of a label')
  .meta({ id: 'CardTone' });
export type Tone = z.infer<typeof toneSchema>;

const epochMsSchema = z.number().describe('Milliseconds since 1970');

const commonShape = {
  followId: followIdSchema.describe('Identifies the follow of a Live Activity that a push started'),
  palette: paletteSchema,
  link: z.string().describe('The rampside:// address that a tap opens; it changes, so apply it in the layout'),
  title: z.string().describe('Flight number, else callsign or registration'),
  statusLabel: z.string(),
  statusTone: toneSchema,
  gate: z.string().nullable(),
  updatedAtMs: epochMsSchema,
};

const flightCardPropsSchema = z
  .object({
    ...commonShape,
    status: z.enum(['waiting', 'airborne', 'no-signal', 'landed', 'cancelled', 'diverted']),
    subtitle: z.string().nullable().describe('Registration'),
    origin: z.string().nullable().describe('IATA code, else ICAO code'),
    destination: z.string().nullable().describe('IATA code, else ICAO code'),
    departureAtMs: epochMsSchema.nullable().describe('Takeoff, else the off-block time of the board'),
    arrivalAtMs: epochMsSchema.nullable().describe('Landing time or ETA; an ETA can be earlier than `updatedAtMs`'),
    isArrivalEstimated: z.boolean().describe('Show the arrival time with "about"'),
    progress: z.number().nullable().describe('Fraction of the distance flown, 0 to 1'),
    detailLabel: z.string().describe('"Lands in about 12 min", "Not transmitting yet", "Belt 14"'),
    delayMin: z.int().nullable().describe('Negative when early; null without a reference time'),
    delayLabel: z.string().nullable().describe('"On time", "25 min late"'),
    delayTone: toneSchema,
    lastSeenAtMs: epochMsSchema.nullable(),
    staleAtMs: epochMsSchema.nullable().describe('Stale date: from then on, mark the card as not current'),
  })
  .meta({ id: 'FlightCardProps' });
export type FlightCardProps = z.infer<typeof flightCardPropsSchema>;

const slotCardPropsSchema = z
  .object({
    ...commonShape,
    status: z.enum(['waiting', 'departed', 'landed', 'cancelled', 'diverted']),
    subtitle: z.string().nullable().describe('City'),
    countdown: z
      .enum(['none', 'normal', 'red', 'late'])
      .describe(
        'normal and red count down from `updatedAtMs` to `tobtAtMs`; late counts up from it; none shows `timeLabel`',
      ),
    tobtAtMs: epochMsSchema.nullable(),
    timeLabel: z.string().describe('Actual, else estimated, else scheduled time as HH:mm in Amsterdam'),
    tobtLabel: z.string().nullable().describe('HH:mm in Amsterdam'),
    tsatLabel: z.string().nullable().describe('HH:mm in Amsterdam'),
    detailLabel: z.string().nullable().describe('"No TOBT yet", "Waiting for TSAT", "Start-up window open", "Belt 14"'),
    staleAtMs: epochMsSchema
      .nullable()
      .describe('Stale date: the next change of `countdown`. A stale card draws normal as red and red as late'),
  })
  .meta({ id: 'SlotCardProps' });
export type SlotCardProps = z.infer<typeof slotCardPropsSchema>;

export const followCardSchema = z
  .discriminatedUnion('name', [
    z.object({ name: z.literal('FlightCard'), props: flightCardPropsSchema }),
    z.object({ name: z.literal('SlotCard'), props: slotCardPropsSchema }),
  ])
  .describe('`name` is the name of the Live Activity')
  .meta({ id: 'FollowCard' });
export type FollowCard = z.infer<typeof followCardSchema>;
