import { setTimeout as sleep } from 'node:timers/promises';
import { collectPages } from '@cleartide/core';
import { recoverJobs } from '../../server/src/jobs/maintenanceQueries';
import { createDeployment } from '../support/deployment';
import { buildExchange } from '../support/inputs';
import { waitUntil } from '../support/waitUntil';
import { postUntilAcknowledged, startWriteLoad } from '../support/writeLoad';

const FAULT_COUNT = 20;
const LOAD_PATIENT_COUNT = 3;
const SETUP_TIMEOUT_MS = 240_000;

let deployment, server, loads, urgentPatients;

async function killAndRestartServer() {
  await server.stop('SIGKILL');
  server = await deployment.startServer({ PORT: new URL(server.url).port });
}

async function listSortedValues(patient, path, field) {
  const items = await collectPages(({ cursor = '', limit }) =>
    patient.get(`${path}?limit=${limit}&cursor=${cursor}`)
  );
  return items.map((item) => item[field]).sort();
}

describe.each([
  ['SIGKILL', killAndRestartServer],
  ['terminating every database connection', () => deployment.terminateConnections()],
])(`after %s ${FAULT_COUNT} times under load`, (_description, injectFault) => {
  beforeAll(async () => {
    deployment = await createDeployment();
    server = await deployment.startServer();
    const clinic = await server.createClinic();
    const createPatients = (length) =>
      Promise.all(Array.from({ length }, () => server.createPatient(clinic)));
    // A notice does not name its alert, so each urgent alert has its own patient.
    urgentPatients = await createPatients(FAULT_COUNT);
    const loadPatients = await createPatients(LOAD_PATIENT_COUNT);
    loads = await Promise.all(loadPatients.map((patient) => startWriteLoad(clinic, patient)));

    try {
      for (const [index, patient] of urgentPatients.entries()) {
        await postUntilAcknowledged(patient, '/exchanges', buildExchange({ effluent: 'cloudy' }));
        // Each fault lands at another stage of the notice's delivery.
        await sleep(index * 20);
        await injectFault();
      }
    } finally {
      await Promise.all(loads.map((load) => load.stop()));
    }
  }, SETUP_TIMEOUT_MS);
  afterAll(() => deployment.close());

  test.each(['/vitals', '/exchanges', '/messages'])(
    '%s lists every acknowledged write exactly once',
    async (path) => {
      for (const { patient, acknowledgedIds } of loads) {
        expect(acknowledgedIds[path]).not.toEqual([]);
        expect(await listSortedValues(patient, path, 'id')).toEqual(
          acknowledgedIds[path].toSorted()
        );
      }
    }
  );

  test('every out-of-range reading has exactly one alert', async () => {
    for (const { patient, acknowledgedIds } of loads) {
      expect(await listSortedValues(patient, '/alerts', 'sourceId')).toEqual(
        acknowledgedIds['/vitals'].toSorted()
      );
    }
  });

  test('every urgent alert has its notice delivered', async () => {
    await deployment.ageJobs();
    await recoverJobs(deployment.pool);
    await waitUntil(async () => (await deployment.countQueuedDeliveries()) === 0);
    const missedPatients = urgentPatients.filter(
      (patient) => deployment.listAlertMails(patient).length === 0
    );
    expect(missedPatients).toEqual([]);
  });
});
