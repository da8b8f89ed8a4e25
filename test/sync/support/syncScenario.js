import { randomUUID } from 'node:crypto';
import { startTestServer } from '../../support/testServer';
import { startFaultProxy } from './faultProxy';
import { Phone } from './phone';

/** Gives each test a new patient, signed in on a phone that reaches the real server through a fault proxy. */
export function setUpSyncScenario() {
  const scenario = {
    /** Saves vitals through the outbox and returns the record as the phone shows it. */
    saveVitals(fields) {
      const { account, clock } = scenario.phone;
      account.recordWrites.create('vitals', randomUUID(), { takenAt: clock.getNow(), ...fields });
      return account.outbox.listWrites().at(-1).payload.record;
    },
  };

  beforeAll(async () => {
    scenario.server = await startTestServer();
    scenario.clinic = await scenario.server.createClinic();
  });
  beforeEach(async () => {
    scenario.patient = await scenario.server.createPatient(scenario.clinic);
    scenario.proxy = await startFaultProxy(scenario.server.url);
    scenario.phone = new Phone(scenario.proxy.url);
    await scenario.phone.signIn(await scenario.server.signIn(scenario.patient.email));
  });
  afterEach(() => {
    scenario.phone.session.close();
    scenario.proxy.close();
  });
  afterAll(() => scenario.server.close());
  return scenario;
}
