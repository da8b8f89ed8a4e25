import { buildExchange, buildLab, buildVitals, createMiddayClock } from '../../test/support/inputs';
import { deleteRecord, editRecord, listEventPayloads } from '../../test/support/records';
import { startTestServer } from '../../test/support/testServer';

let server, clinic, patient, socket;

beforeAll(async () => {
  server = await startTestServer();
  clinic = await server.createClinic();
});
beforeEach(async () => {
  patient = await server.createPatient(clinic);
  socket = await patient.connectSocket();
});
afterAll(() => server.close());

const getTime = (clockTime) => `2026-03-10T${clockTime}+08:00`;
const saveVitals = (fields) => patient.post('/vitals', buildVitals(fields));
const saveExchange = (fields) => patient.post('/exchanges', buildExchange(fields));
const saveLab = (fields) => patient.post('/labs', buildLab(fields));
const listAlerts = () => patient.listItems('/alerts');
const acknowledgeNewestAlert = async () =>
  patient.post(`/alerts/${(await listAlerts())[0].id}/ack`);

async function listNotifiedValues() {
  return (await listEventPayloads(patient, socket, 'alert:new')).map(({ value }) => value);
}

describe('the latest reading decides', () => {
  test('a back-dated normal reading leaves the alert open', async () => {
    await saveVitals({ systolic: 180, takenAt: getTime('09:00') });
    await saveVitals({ systolic: 130, takenAt: getTime('07:00') });
    expect(await listAlerts()).toMatchObject([{ metric: 'systolic', value: 180, state: 'open' }]);
  });

  test('a back-dated high reading is listed as resolved, without a notice', async () => {
    await saveVitals({ systolic: 130, takenAt: getTime('09:00') });
    await saveVitals({ systolic: 180, takenAt: getTime('07:00') });
    expect(await listAlerts()).toMatchObject([
      { value: 180, state: 'resolved', resolution: 'back_in_range' },
    ]);
    expect(await listNotifiedValues()).toEqual([]);
  });

  test('a record without the metric leaves its alert open', async () => {
    await saveVitals({ weightKg: 62.5 });
    await saveVitals({ pulse: 72 });
    expect(await listAlerts()).toMatchObject([{ metric: 'weight', state: 'open' }]);
  });

  test('a later reading in range resolves the alert', async () => {
    await saveVitals({ weightKg: 62.5 });
    await saveVitals({ weightKg: 61 });
    expect(await listAlerts()).toMatchObject([{ state: 'resolved', resolution: 'back_in_range' }]);
  });

  test('deleting that later reading opens the alert again', async () => {
    await saveVitals({ weightKg: 62.5 });
    await deleteRecord(patient, 'vitals', await saveVitals({ weightKg: 61 }));
    expect(await listAlerts()).toMatchObject([{ value: 62.5, state: 'open', resolution: null }]);
  });

  test('deleting the source record resolves its alert', async () => {
    await deleteRecord(patient, 'vitals', await saveVitals({ weightKg: 62.5 }));
    expect(await listAlerts()).toMatchObject([{ state: 'resolved', resolution: 'record_deleted' }]);
  });

  test('removing the value from the source record resolves its alert', async () => {
    await editRecord(patient, 'vitals', await saveVitals({ weightKg: 62.5, pulse: 70 }), {
      weightKg: null,
    });
    expect(await listAlerts()).toMatchObject([{ state: 'resolved', resolution: 'record_edited' }]);
  });

  test.each([[[6.2, 4.8]], [[4.8, 6.2]]])(
    'potassium %j on one sample date stays open',
    async (values) => {
      for (const value of values) await saveLab({ value });
      expect(await listAlerts()).toMatchObject([
        { metric: 'potassium', value: 6.2, state: 'open' },
      ]);
    }
  );

  test('a lab is converted before it is compared, and kept as typed', async () => {
    const lab = await saveLab({ test: 'hemoglobin', value: 9.5, unit: 'g/dL' });
    expect(lab).toMatchObject({ value: 9.5, unit: 'g/dL' });
    expect(await listAlerts()).toMatchObject([
      { value: 95, ruleText: 'Hemoglobin is low: 9.5 g/dL. Below the limit of 10 g/dL.' },
    ]);
  });
});

describe('an acknowledged alert', () => {
  let record;
  beforeEach(async () => {
    record = await saveVitals({ systolic: 165, pulse: 70 });
    await acknowledgeNewestAlert();
  });

  test('is replaced by an open alert and a notice after a new high reading', async () => {
    await saveVitals({ systolic: 170 });
    expect(await listAlerts()).toMatchObject([
      { value: 170, state: 'open' },
      { value: 165, resolution: 'replaced' },
    ]);
    expect(await listNotifiedValues()).toEqual([165, 170]);
  });

  test('is replaced by an open alert and a notice when its value is edited', async () => {
    await editRecord(patient, 'vitals', record, { systolic: 200 });
    expect(await listAlerts()).toMatchObject([
      { value: 200, state: 'open' },
      { value: 165, resolution: 'record_edited' },
    ]);
    expect(await listNotifiedValues()).toEqual([165, 200]);
  });

  test('is unchanged when another field is edited', async () => {
    await editRecord(patient, 'vitals', record, { pulse: 80 });
    expect(await listAlerts()).toMatchObject([{ value: 165, state: 'acknowledged' }]);
    expect(await listNotifiedValues()).toEqual([165]);
  });

  test('is not acknowledged again by a late repeat, once it has reopened', async () => {
    const [seen] = await listAlerts();
    await deleteRecord(patient, 'vitals', await saveVitals({ systolic: 120 }));
    const alert = await patient.post(`/alerts/${seen.id}/ack?createdAt=${seen.createdAt}`);
    expect(alert.state).toBe('open');
  });
});

describe('changed limits', () => {
  const setLimits = (metric, limits) =>
    clinic.staff.put(`/patients/${patient.id}/thresholds/${metric}`, limits);

  test('open an alert for the latest reading only', async () => {
    await saveVitals({ systolic: 155 });
    await saveVitals({ systolic: 150 });
    await setLimits('systolic', { low: 90, high: 140 });
    expect(await listAlerts()).toMatchObject([{ value: 150, limit: 140, state: 'open' }]);
  });

  test('resolve an alert that is now in range', async () => {
    await saveVitals({ systolic: 170 });
    await setLimits('systolic', { low: 90, high: 180 });
    expect(await listAlerts()).toMatchObject([{ resolution: 'limits_changed' }]);
  });

  test('apply to a metric without a default', async () => {
    await setLimits('pulse', { low: null, high: 110 });
    await saveVitals({ pulse: 111 });
    expect(await listAlerts()).toMatchObject([{ metric: 'pulse', state: 'open' }]);
  });

  test('keep the side that the request omits', async () => {
    expect(await setLimits('systolic', { high: 150 })).toMatchObject({
      low: 90,
      high: 150,
      setBy: 'clinic',
    });
  });

  test('can be reset to the default', async () => {
    await setLimits('systolic', { low: 90, high: 180 });
    await saveVitals({ systolic: 170 });
    await clinic.staff.delete(`/patients/${patient.id}/thresholds/systolic`);
    expect(await listAlerts()).toMatchObject([{ limit: 160, state: 'open' }]);
  });

  test('include a new dry weight', async () => {
    await saveVitals({ weightKg: 61.5 });
    await clinic.staff.put(`/patients/${patient.id}/dry-weight`, { dryWeightKg: 59 });
    expect(await listAlerts()).toMatchObject([{ metric: 'weight', limit: 61, state: 'open' }]);
  });

  test('cannot come from the patient once the clinic has set the dry weight', async () => {
    await clinic.staff.put(`/patients/${patient.id}/dry-weight`, { dryWeightKg: 59 });
    const reply = await patient.request('PATCH', '/profile', { dryWeightKg: 65 });
    expect(reply).toMatchObject({ status: 403, body: { error: { code: 'dry_weight_locked' } } });
  });
});

describe('daily UF', () => {
  const saveUf = (ufMl, clockTime) =>
    saveExchange({ drainMl: 2000 + ufMl, startedAt: getTime(clockTime) });

  test('is worded "so far today" while the day runs', async () => {
    await saveExchange({ drainMl: 1900, startedAt: createMiddayClock().getTimeHoursAgo(0) });
    expect((await listAlerts())[0].ruleText).toContain('−100 mL so far today');
  });

  test('loses that wording once the day is over', async () => {
    await saveUf(-100, '07:00');
    expect((await listAlerts())[0].ruleText).toBe(
      'Daily UF is low: −100 mL. Below the limit of 0 mL.'
    );
  });

  test('has one alert a day, whose value follows the total', async () => {
    await saveUf(-100, '07:00');
    await saveUf(-50, '12:00');
    expect(await listAlerts()).toMatchObject([{ metric: 'dailyUf', value: -150, state: 'open' }]);
    expect(await listNotifiedValues()).toEqual([-100]);
  });

  test('resolves when the total recovers', async () => {
    await saveUf(-100, '07:00');
    await saveUf(300, '12:00');
    expect(await listAlerts()).toMatchObject([{ state: 'resolved', resolution: 'back_in_range' }]);
  });

  test('reopens an acknowledged alert when the total gets worse', async () => {
    await saveUf(-100, '07:00');
    await acknowledgeNewestAlert();
    await saveUf(-400, '12:00');
    expect(await listAlerts()).toMatchObject([{ value: -500, state: 'open' }]);
  });

  test('needs a new review when the total gets worse', async () => {
    await saveUf(-100, '07:00');
    await clinic.staff.post(`/alerts/${(await listAlerts())[0].id}/review`);
    await saveUf(-800, '12:00');
    expect(await listAlerts()).toMatchObject([{ value: -900, reviewedAt: null }]);
  });

  test('is right after simultaneous writes', async () => {
    await Promise.all(
      Array.from({ length: 20 }, (_, index) => saveUf(index % 2 ? 100 : -110, `07:${10 + index}`))
    );
    expect(await patient.listItems('/uf/daily')).toEqual([{ day: '2026-03-10', ufMl: -100 }]);
    expect(await listAlerts()).toMatchObject([{ value: -100, state: 'open' }]);
  });
});

describe('an urgent alert', () => {
  const listActiveAlerts = (caller) =>
    caller.listItems(`/alerts?active=true&patientId=${patient.id}`);

  test('sends its notice even when a later clear bag arrived first', async () => {
    await saveExchange({ startedAt: getTime('12:00') });
    await saveExchange({ startedAt: getTime('07:00'), effluent: 'cloudy' });
    expect(await listNotifiedValues()).toEqual([1]);
  });

  test('stays active for the patient after a clear bag', async () => {
    await saveExchange({ effluent: 'bloody' });
    await saveExchange();
    expect(await listActiveAlerts(patient)).toMatchObject([
      { urgent: true, state: 'resolved', retracted: false },
    ]);
  });

  test('stays active for staff after the patient acknowledges it', async () => {
    await saveExchange({ effluent: 'cloudy' });
    await saveExchange();
    await acknowledgeNewestAlert();
    expect(await listActiveAlerts(patient)).toEqual([]);
    expect(await listActiveAlerts(clinic.staff)).toHaveLength(1);
  });

  test('is retracted, but stays on the worklist, when its record is corrected', async () => {
    const record = await saveExchange({ effluent: 'cloudy' });
    await saveExchange();
    await editRecord(patient, 'exchanges', record, { effluent: 'clear' });
    const row = (await clinic.staff.listItems('/worklist')).find(
      ({ patientId }) => patientId === patient.id
    );
    expect(row.reasons).toMatchObject([{ type: 'urgentAlert', alert: { retracted: true } }]);
  });

  test('stays active for staff only when its record is deleted', async () => {
    await deleteRecord(patient, 'exchanges', await saveExchange({ effluent: 'cloudy' }));
    expect(await listActiveAlerts(patient)).toEqual([]);
    expect(await listActiveAlerts(clinic.staff)).toHaveLength(1);
  });

  test('follows an edit of the time of its record, and is not retracted', async () => {
    await saveExchange({ startedAt: getTime('12:00') });
    await editRecord(patient, 'exchanges', await saveExchange({ effluent: 'cloudy' }), {
      startedAt: getTime('07:00'),
    });
    expect(await listActiveAlerts(patient)).toMatchObject([
      { state: 'resolved', retracted: false, measuredAt: getTime('07:00') },
    ]);
  });
});
