import { createOutboxStore } from '../../app/src/store/outboxStore';
import { buildVitals, getTimeHoursAgo } from '../support/inputs';
import { editRecord } from '../support/records';
import { createMemoryStore } from './support/phone';
import { setUpSyncScenario } from './support/syncScenario';

const HOUR_MS = 3_600_000;

const scenario = setUpSyncScenario();
const { saveVitals } = scenario;
const listStoredPulses = async () =>
  (await scenario.patient.listItems('/vitals')).map(({ pulse }) => pulse);

test.each(['dropRequest', 'loginPage', 408, 429, 500, 503])(
  'a write stays pending after %s',
  async (fault) => {
    const { phone, proxy } = scenario;
    proxy.chooseFault = () => fault;
    saveVitals({ pulse: 70 });
    await phone.waitForOutbox(([write]) => write.attempts >= 3);
    expect(phone.account.outbox.listWrites()[0].rejection).toBeUndefined();
  }
);

test('a failed write is retried by itself', async () => {
  const { phone, proxy } = scenario;
  proxy.chooseFault = () => (proxy.requests.length === 1 ? 'dropReply' : undefined);
  saveVitals({ pulse: 70 });
  await new Promise((resolve) =>
    phone.account.outbox.store.subscribe(({ writes }) => writes.length === 0 && resolve())
  );
  expect(await listStoredPulses()).toEqual([70]);
});

describe('a refused write', () => {
  let refusedRecord;
  beforeEach(async () => {
    const { phone } = scenario;
    refusedRecord = saveVitals({ pulse: 999 });
    phone.account.recordWrites.update('vitals', refusedRecord, { ...refusedRecord, pulse: 998 });
    saveVitals({ pulse: 70 });
    await phone.waitForOutbox((writes) => writes.length === 2);
  });

  test('keeps its field error', () => {
    expect(scenario.phone.account.outbox.listWrites()[0].rejection.fields).toEqual({
      pulse: 'Enter a value from 30 to 220.',
    });
  });

  test('holds back only later writes to the same record', async () => {
    expect(scenario.proxy.requests).toEqual(['POST /vitals', 'POST /vitals']);
    expect(await listStoredPulses()).toEqual([70]);
  });

  test('is sent once it is edited', async () => {
    scenario.phone.account.recordWrites.update('vitals', refusedRecord, {
      ...refusedRecord,
      pulse: 99,
    });
    await scenario.phone.waitForOutbox();
    expect((await listStoredPulses()).sort()).toEqual([70, 99]);
  });

  test('leaves nothing behind when its record is deleted', () => {
    scenario.phone.account.recordWrites.delete('vitals', refusedRecord);
    expect(scenario.phone.account.outbox.listWrites()).toEqual([]);
  });
});

test('discarding a refused edit does not send the edit that it blocked', async () => {
  const { phone, patient } = scenario;
  const record = await patient.post('/vitals', buildVitals({ pulse: 70 }));
  for (const pulse of [999, 120])
    phone.account.recordWrites.update('vitals', record, { ...record, pulse });
  await phone.waitForOutbox(([write]) => write.rejection);
  phone.account.recordWrites.discard(record.id);

  saveVitals({ pulse: 80 });
  await phone.waitForOutbox();
  expect((await listStoredPulses()).sort()).toEqual([70, 80]);
});

test('a sent edit removes an earlier one that lost a conflict', async () => {
  const { phone, patient, proxy } = scenario;
  const record = await patient.post(
    '/vitals',
    buildVitals({ pulse: 70, updatedAt: getTimeHoursAgo(2) })
  );
  proxy.chooseFault = () => 'dropRequest';
  phone.clockErrorMs = -HOUR_MS;
  phone.account.recordWrites.update('vitals', record, { ...record, pulse: 130 });
  const edited = await editRecord(patient, 'vitals', record, { pulse: 140 });
  phone.account.recordWrites.update('vitals', edited, { ...record, pulse: 190 });

  proxy.chooseFault = () => undefined;
  await phone.waitForOutbox();
  expect(await listStoredPulses()).toEqual([190]);
});

test('a failing setting does not delay a record', async () => {
  const { phone, proxy } = scenario;
  proxy.chooseFault = ({ url }) => (url === '/me' ? 500 : undefined);
  phone.account.outbox.add('settings', { units: { weight: 'lb' } });
  saveVitals({ pulse: 70 });
  await phone.waitForOutbox((writes) => writes.length === 1);
  expect(await listStoredPulses()).toEqual([70]);
});

describe('a wrong clock', () => {
  test('an hour slow can still edit', async () => {
    const { phone, patient } = scenario;
    const record = await patient.post('/vitals', buildVitals({ pulse: 70 }));
    phone.clockErrorMs = -HOUR_MS;
    phone.account.recordWrites.update('vitals', record, { ...record, pulse: 80 });
    await phone.waitForOutbox();
    expect(await listStoredPulses()).toEqual([80]);
  });

  test('that is corrected while offline is not corrected a second time', async () => {
    const { phone } = scenario;
    phone.clockErrorMs = HOUR_MS;
    await phone.restart();
    await phone.account.api.getUser();
    phone.clockErrorMs = 0;
    expect(Math.round((Date.now() - phone.clock.getNowMs()) / HOUR_MS)).toBeCloseTo(0);
  });

  test('an hour fast is corrected by one reply, also after a restart', async () => {
    const { phone } = scenario;
    phone.clockErrorMs = HOUR_MS;
    await phone.account.api.getUser();
    await phone.restart();
    saveVitals({ pulse: 70 });
    await phone.waitForOutbox(([write]) => !write || write.rejection);
    expect(await listStoredPulses()).toEqual([70]);
  });
});

describe('the stored format', () => {
  test('version 1 opens and is sent', async () => {
    const { phone, patient } = scenario;
    const storage = await phone.platform.openEncryptedStore(`outbox.${patient.id}`);
    storage.set('formatVersion', '1');
    storage.set(
      'write:7',
      `{"id":7,"entity":"record","attempts":2,"hasImage":false,"payload":{"kind":"vitals","operation":"create",
        "record":{"id":"7b0c1a52-5d0e-4f0b-9d55-0e6f6b1f2a01","patientId":"${patient.id}","deleted":false,
        "updatedAt":"2026-03-09T22:31:00.000Z","takenAt":"2026-03-10T06:30:00+08:00","source":"manual",
        "systolic":null,"diastolic":null,"pulse":71,"weightKg":null,"tempC":null,"urineMl":null,"glucoseMmol":null}}}`
    );
    await phone.restart();
    await phone.waitForOutbox();
    expect(await listStoredPulses()).toEqual([71]);
  });

  test('a newer version is refused and left untouched', () => {
    const storage = createMemoryStore({ formatVersion: '2', 'write:1': '{}' });
    expect(() => createOutboxStore(storage)).toThrow('formatVersion=2');
    expect(storage.getAllKeys().map(storage.getString)).toEqual(['2', '{}']);
  });
});
