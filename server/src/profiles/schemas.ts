import { z } from 'zod';

import {
  createInputSchema,
  dateTimeSchema,
  idSchema,
  tierSchema,
  timeZoneSchema,
} from '../http/fieldSchemas';
import type { Operations } from '../http/operation';
import { parseDisplayName, parseReminderTime } from '../rules/input';

export const profileSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    hasDisplayName: z.boolean().describe('False while displayName is still the default.'),
    avatarColor: z.string().describe('"#RRGGBB", with a contrast of at least 4.5:1 to white.'),
    teamId: idSchema.nullable(),
    currentStreak: z.int(),
    bestStreak: z.int(),
    tier: tierSchema,
    totalPoints: z.int(),
    todayMinMinutes: z.int(),
    reminderTime: z.string().nullable().describe('"HH:mm"'),
    timezone: timeZoneSchema,
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Profile' });

const profileUpdateSchema = z
  .object({
    displayName: createInputSchema(parseDisplayName).describe('1 to 24 code points, once trimmed.'),
    reminderTime: createInputSchema(parseReminderTime).nullable().describe('"HH:mm"'),
    timezone: timeZoneSchema,
  })
  .partial()
  .meta({ id: 'ProfileUpdate' });

export type Profile = z.infer<typeof profileSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const profileOperations = {
  getProfile: {
    method: 'get',
    path: '/v1/me',
    summary: "Read the caller's profile",
    statuses: [200],
    response: profileSchema,
  },
  updateProfile: {
    method: 'patch',
    path: '/v1/me',
    summary: "Change the caller's profile",
    body: profileUpdateSchema,
    statuses: [200],
    response: profileSchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/v1/me',
    summary: "Leave the team and delete all of the caller's data",
    statuses: [204],
  },
} as const satisfies Operations;
