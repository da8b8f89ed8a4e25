import { z } from 'zod';
import { addProblem } from '../validation';
import { ROLES } from './account';
import { dateTimeSchema } from './dates';
import { createOptionalTextSchema, idSchema } from './primitives';

export const MAX_MESSAGE_LENGTH = 4000;

export const consultMessageSchema = z.object({
  id: idSchema,
  channelId: idSchema.describe("A patient has one thread, so this is the patient's id."),
  senderId: idSchema,
  senderName: z.string(),
  senderRole: z.enum(ROLES),
  text: z.string().nullable(),
  imageFileId: idSchema.nullable(),
  sentAt: dateTimeSchema,
  state: z.enum(['sent', 'read']),
});

export const messageInputSchema = z
  .object({
    id: idSchema,
    patientId: idSchema.optional(),
    text: createOptionalTextSchema(MAX_MESSAGE_LENGTH),
    imageFileId: idSchema.nullable().default(null),
  })
  .superRefine(({ text, imageFileId }, context) => {
    if (!text && !imageFileId) addProblem(context, { reason: 'emptyMessage' }, 'text');
  });

/** Names the newest message that the caller has seen, so that a later one is not affected. */
export const messagePositionSchema = z.object({ messageId: idSchema });

export const unreadCountSchema = z.object({ count: z.int() });

export const inboxThreadSchema = z.object({
  patientId: idSchema,
  patientName: z.string(),
  lastMessage: consultMessageSchema,
  unreadCount: z.int(),
  waitingSince: dateTimeSchema.nullable().describe('The time of the oldest unanswered message.'),
});

export type ConsultMessage = z.output<typeof consultMessageSchema>;
export type MessageInput = z.output<typeof messageInputSchema>;
export type InboxThread = z.output<typeof inboxThreadSchema>;
