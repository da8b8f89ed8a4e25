import { z } from 'zod';
import type { SharedMessages } from '../i18n/locales/en';

export type ErrorCode = keyof SharedMessages['error'];

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string().describe('In the language of the Accept-Language header.'),
    fields: z.record(z.string(), z.string()).optional(),
    current: z.unknown().optional().describe('With stale_write, the record that was kept.'),
  }),
});

export type ErrorReply = z.output<typeof errorReplySchema>;

/**
 * Every API reply carries the server's clock, in epoch milliseconds, in this header. Its absence
 * also tells a client that a reply came from something else, such as a captive portal.
 */
export const SERVER_TIME_HEADER = 'cleartide-time';
