import {
  consultMessageSchema,
  createPageSchema,
  inboxThreadSchema,
  messageInputSchema,
  messagePositionSchema,
  okSchema,
  pageQuerySchema,
  unreadCountSchema,
} from '@cleartide/core';
import { slicePage } from '../http/paging';
import { defineRoute } from '../http/route';
import { OK } from '../http/routeParts';
import { runPatientTransaction } from '../patients/patientTransaction';
import { dismissThread, readThread, sendMessage } from './consultService';
import { selectInbox, selectMessagePage } from './messageQueries';
import { countUnreadMessages } from './readStateQueries';

export const sendMessageRoute = defineRoute({
  method: 'POST',
  path: '/messages',
  summary: 'Send a message',
  action: 'consult',
  body: messageInputSchema,
  status: 201,
  reply: consultMessageSchema,
  async handle({ context, actor, patientId, body }) {
    await context.rateLimits.countAttempt('messagesByUser', actor.userId);
    return runPatientTransaction(context, patientId, (transaction) =>
      sendMessage(transaction, actor, body)
    );
  },
});

export const consultRoutes = [
  sendMessageRoute,
  defineRoute({
    method: 'GET',
    path: '/messages',
    summary: "List the messages of a patient's thread",
    action: 'consult',
    auditView: 'Messages',
    query: pageQuerySchema,
    reply: createPageSchema(consultMessageSchema),
    handle: ({ context, patientId, query }) => selectMessagePage(context.pool, patientId, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/messages/unread',
    summary: 'Count the messages that the caller has not seen',
    action: 'consult',
    auditView: 'Messages',
    reply: unreadCountSchema,
    handle: ({ context, actor, patientId }) =>
      countUnreadMessages(context.pool, patientId, actor.userId),
  }),
  defineRoute({
    method: 'POST',
    path: '/messages/read',
    summary: 'Record that the caller has seen the thread up to a message',
    action: 'consult',
    auditView: 'Messages',
    body: messagePositionSchema,
    reply: okSchema,
    async handle({ context, actor, patientId, body }) {
      await runPatientTransaction(context, patientId, (transaction) =>
        readThread(transaction, actor, body.messageId)
      );
      return OK;
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/messages/dismiss',
    summary: 'Mark messages as needing no reply',
    action: 'managePatient',
    body: messagePositionSchema,
    reply: okSchema,
    async handle({ context, patientId, body }) {
      await runPatientTransaction(context, patientId, (transaction) =>
        dismissThread(transaction, body.messageId)
      );
      return OK;
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/inbox',
    summary: "List the clinic's threads, longest wait first",
    action: 'manageClinic',
    auditView: 'Inbox',
    query: pageQuerySchema,
    reply: createPageSchema(inboxThreadSchema),
    handle: async ({ context, clinicId, query }) =>
      slicePage(await selectInbox(context.pool, clinicId), query),
  }),
];
