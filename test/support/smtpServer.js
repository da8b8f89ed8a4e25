import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that appends each `{ from, to, subject, text }` to `mails`. */
export async function startSmtpServer(mails, port = 0) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      const { from, to, subject, text } = await simpleParser(stream);
      mails.push({ from: from.text, to: to.text, subject, text });
      callback();
    },
  });
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: listener.address().port,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
