import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { followCardSchema, paletteSchema } from './cards/card.schema.js';
import { followIdSchema, followNotificationSchema, followSchema, followStateSchema } from './follow.schema.js';

const MAX_FOLLOW_COUNT = 50;

const timeSchema = z.iso.datetime();

export const pushTokenSchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-fA-F]{32,512}$/, 'must be 32 to 512 hexadecimal digits');

const followListSchema = z
  .array(followSchema)
  .max(MAX_FOLLOW_COUNT)
  .refine((follows) => uniqBy(follows, ({ id }) => id).length === follows.length, 'must not repeat an id');

const liveActivitySchema = z
  .object({
    followId: followIdSchema,
    token: pushTokenSchema.describe('The current push token of this Live Activity'),
    startedAt: timeSchema.describe('When the app started it, or first saw one that a push started'),
  })
  .meta({ id: 'LiveActivityRegistration' });

export const registrationSchema = z
  .object({
    token: pushTokenSchema.describe('The APNs token of the app; it owns the follows'),
    previousToken: pushTokenSchema.nullable().default(null).describe('The last registered token, if it has changed'),
    environment: z.enum(['sandbox', 'production']),
    pushToStartToken: pushTokenSchema.nullable().default(null),
    palette: paletteSchema,
    follows: followListSchema.describe('Every follow of the device; stored follows that are absent are deleted'),
    activities: z.array(liveActivitySchema).max(MAX_FOLLOW_COUNT).default([]).describe('Every running Live Activity'),
  })
  .meta({ id: 'FollowRegistration' });
export type Registration = z.infer<typeof registrationSchema>;

export const registrationResultSchema = z
  .object({
    pushEnabled: z.boolean().describe('True: the server notifies. False: the app polls and notifies'),
    follows: z
      .array(
        z
          .object({
            id: followIdSchema,
            state: followStateSchema.nullable().describe('The newer of the sent and the stored state'),
            expiresAt: timeSchema,
          })
          .meta({ id: 'RegisteredFollow' }),
      )
      .describe('The sent follows that have not expired'),
  })
  .meta({ id: 'FollowRegistrationResult' });
export type RegistrationResult = z.infer<typeof registrationResultSchema>;

export const statusRequestSchema = z
  .object({ palette: paletteSchema, follows: followListSchema })
  .meta({ id: 'FollowStatusRequest' });
export type StatusRequest = z.infer<typeof statusRequestSchema>;

const followStatusSchema = z
  .object({
    id: followIdSchema,
    card: followCardSchema
      .nullable()
      .describe('Null for an airport, and for a slot that the board lacks: keep the last card'),
    notification: followNotificationSchema.nullable(),
    state: followStateSchema.describe('The state after `notification` has been shown'),
    isEnded: z.boolean().describe('The leg is over or the follow has expired: `card` is final'),
    aircraft: z
      .object({ icao24: z.string(), registration: z.string().nullable(), type: z.string().nullable() })
      .meta({ id: 'FollowedAircraft' })
      .nullable()
      .describe('The airframe of a flight follow, once it is known'),
    nextCheckAt: timeSchema.describe('Poll again no later than this time; it is sooner when an event is near'),
  })
  .meta({ id: 'FollowStatus' });
export type FollowStatus = z.infer<typeof followStatusSchema>;

export const statusResultSchema = z
  .object({ follows: z.array(followStatusSchema).describe('In the order of the request') })
  .meta({ id: 'FollowStatusResult' });
export type StatusResult = z.infer<typeof statusResultSchema>;
