import { exitWithError } from '@cleartide/server';
import { startAppBundler, startConsoleBundler } from './backend/bundlers';
import { getDatabaseUrl } from './backend/database';
import { waitForStopRequest, waitForUrls } from './backend/lifecycle';
import { LOOPBACK_HOST, readAvailablePort } from './backend/ports';
import { startBackend } from './backend/startBackend';
import { formatInboxMessage, formatStartSummary } from './backend/terminalOutput';

try {
  const serverPort = await readAvailablePort('server');
  const inboxPort = await readAvailablePort('inbox');
  const appPort = await readAvailablePort('app');
  const appUrl = `http://localhost:${appPort}`;
  const backend = await startBackend({
    databaseUrl: getDatabaseUrl(),
    serverPort,
    inboxPort,
    corsOrigins: [appUrl, `http://${LOOPBACK_HOST}:${appPort}`],
    onMessage: (message) => console.log(formatInboxMessage(message)),
    onSeedStart: () => console.log('Adding the sample clinic. This happens once.'),
  });

  console.log('Starting the console and the app.');
  const bundlers = [startConsoleBundler(), startAppBundler(appPort, backend.serverUrl)];
  void waitForUrls([`${backend.serverUrl}/console/`, `${appUrl}/status`]).then(() =>
    console.log(formatStartSummary(backend, appUrl))
  );

  const failedBundler = await Promise.race([
    waitForStopRequest(),
    ...bundlers.map((bundler) => bundler.exited.then(() => bundler)),
  ]);
  await Promise.all([backend.close(), ...bundlers.map((bundler) => bundler.stop())]);
  if (failedBundler)
    throw new Error(`The ${failedBundler.name} bundler exited; see its output above.`);
  // After a database outage, the Socket.IO adapter's reconnection timer never ends.
  process.exit(0);
} catch (error) {
  exitWithError('Cleartide stopped', error);
}
