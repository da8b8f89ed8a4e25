import { SAMPLE_LOGINS } from '../sample/clinic';
import type { InboxMessage } from './inbox';
import type { Backend } from './startBackend';

const LABEL_WIDTH = 24;

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

export function formatStartSummary({ serverUrl, inbox, sampleClinic }: Backend, appUrl: string) {
  const sampleLines = sampleClinic
    ? [
        'Sample logins. Sign-in codes appear here and in the inbox.',
        ...SAMPLE_LOGINS.map(({ email, description }) => formatRow(email, description)),
        '',
        `Clinic code for a new patient: ${sampleClinic.joinCode}`,
      ]
    : ['The sample clinic was not added, because this database already uses one of its addresses.'];
  return [
    '',
    'Cleartide is running. Ctrl-C stops it.',
    formatRow('App', `${appUrl} (the first load builds it, and is slow)`),
    formatRow('Console', `${serverUrl}/console/`),
    formatRow('Inbox', inbox.url),
    formatRow('API', serverUrl),
    '',
    ...sampleLines,
    '',
  ].join('\n');
}

export function formatInboxMessage({ channel, to, subject, text, signInCode }: InboxMessage) {
  const summary = signInCode ? `sign-in code ${signInCode}` : (subject ?? text);
  return `[${channel}] ${to}: ${summary}`;
}
