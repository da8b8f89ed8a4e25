import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { SIGN_IN_CODE_LENGTH } from '@cleartide/core';
import type { Sms } from '@cleartide/server';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, LOOPBACK_HOST } from './ports';

const PAGE_DIRECTORY = fileURLToPath(new URL('inboxPage', import.meta.url));
const MAX_MESSAGE_COUNT = 200;
const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface InboxMessage {
  channel: 'email' | 'sms';
  to: string;
  subject?: string;
  text: string;
  signInCode?: string;
  receivedAt: string;
}

type ReceiveMessage = (message: Omit<InboxMessage, 'signInCode' | 'receivedAt'>) => void;

export function findSignInCode(text: string): string | undefined {
  return SIGN_IN_CODE_PATTERN.exec(text)?.[0];
}

function createSmtpServer(receiveMessage: ReceiveMessage) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          receiveMessage({ channel: 'email', to: address, subject, text: text.trim() });
        }
        callback();
      }, callback);
    },
  });
  return smtpServer.on('error', (error) => console.error(`SMTP error: ${error.message}`));
}

function createInboxApp(messages: InboxMessage[], receiveMessage: ReceiveMessage) {
  const app = express();
  app.use(express.static(PAGE_DIRECTORY));
  app.get('/messages', (_request, response) => response.json(messages));
  app.post('/sms', express.json(), (request, response) => {
    const { to, text } = Object(request.body) as Partial<Sms>;
    if (typeof to !== 'string' || typeof text !== 'string') {
      return response.status(422).send('The JSON body must have the strings "to" and "text".');
    }
    receiveMessage({ channel: 'sms', to, text });
    return response.sendStatus(204);
  });
  return app;
}

/** Starts an SMTP server, an SMS webhook, and a page on `port` that lists what both receive. */
export async function startInbox(port: number, onMessage?: (message: InboxMessage) => void) {
  const messages: InboxMessage[] = [];
  const receiveMessage: ReceiveMessage = (fields) => {
    const receivedAt = new Date().toISOString();
    const message = { ...fields, signInCode: findSignInCode(fields.text), receivedAt };
    messages.unshift(message);
    messages.splice(MAX_MESSAGE_COUNT);
    onMessage?.(message);
  };

  const httpServer = createServer(createInboxApp(messages, receiveMessage));
  const url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(httpServer, port)}`;
  const smtpServer = createSmtpServer(receiveMessage);
  const smtpPort = await listenOnLoopback(smtpServer.server, 0);

  return {
    url,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
    smsWebhookUrl: `${url}/sms`,
    /** Newest first. */
    messages,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
