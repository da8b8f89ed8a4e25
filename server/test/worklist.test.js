import { randomUUID } from 'node:crypto';
import { buildExchange, buildVitals, createMiddayClock } from '../../test/support/inputs';
import { deleteRecord } from '../../test/support/records';
import { startTestServer } from '../../test/support/testServer';

const { timeZone, getTimeHoursAgo } = createMiddayClock();
let server, clinic;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const createPatient = (displayName = 'Ann Lee') =>
  server.createPatient(clinic, { displayName, timeZone });
const linkMachine = ({ id }) =>
  clinic.staff.put(`/patients/${id}/machine`, { machineSerial: 'HC-100' });

describe('the worklist', () => {
  beforeEach(async () => {
    clinic = await server.createClinic();
  });

  const saveExchange = (patient, hoursAgo, fields) =>
    patient.post('/exchanges', buildExchange({ startedAt: getTimeHoursAgo(hoursAgo), ...fields }));
  const backdateRow = (table, { id }) =>
    server.pool.query(`UPDATE ${table} SET created_at = $2 WHERE id = $1`, [
      id,
      getTimeHoursAgo(72),
    ]);

  async function listReasonTypes() {
    const patients = await clinic.staff.listItems('/worklist');
    return patients.map(({ reasons }) => reasons.map(({ type }) => type));
  }

  test('has the most pressing reason first', async () => {
    const causes = {
      urgentAlert: (patient) => saveExchange(patient, 0, { effluent: 'cloudy' }),
      alert: (patient) => patient.post('/vitals', buildVitals({ systolic: 180 })),
      unansweredMessage: (patient) => patient.post('/messages', { id: randomUUID(), text: 'Hi' }),
      async negativeUf(patient) {
        await saveExchange(patient, 24, { drainMl: 1700 });
        await saveExchange(patient, 0);
      },
      noRecords: (patient) => saveExchange(patient, 49),
      noUploads: async (patient) => backdateRow('machine_links', await linkMachine(patient)),
    };
    for (const cause of Object.values(causes).reverse()) await cause(await createPatient());
    expect(await listReasonTypes()).toEqual(Object.keys(causes).map((type) => [type]));
  });

  test('has the longest wait first within one reason', async () => {
    for (const name of ['Zoe', 'Abe']) {
      await saveExchange(await createPatient(name), 0, { effluent: 'bloody' });
    }
    const patients = await clinic.staff.listItems('/worklist');
    expect(patients.map(({ displayName }) => displayName)).toEqual(['Zoe', 'Abe']);
  });

  test('leaves out a new patient, and one with a normal record 47 hours ago', async () => {
    await createPatient();
    await saveExchange(await createPatient(), 47);
    expect(await listReasonTypes()).toEqual([]);
  });

  test('leaves out a patient with old exchanges and recent vitals', async () => {
    const patient = await createPatient();
    await saveExchange(patient, 100);
    await patient.post('/vitals', buildVitals({ weightKg: 60 }));
    expect(await listReasonTypes()).toEqual([]);
  });

  test('has a patient who joined days ago and has entered nothing', async () => {
    await backdateRow('patients', await createPatient());
    expect(await listReasonTypes()).toEqual([['noRecords']]);
  });

  test('expects no records from a closed account', async () => {
    const patient = await createPatient();
    await saveExchange(patient, 100);
    await patient.delete('/me');
    expect(await listReasonTypes()).toEqual([]);
  });

  test('keeps an alert that the patient has acknowledged', async () => {
    const patient = await createPatient();
    await patient.post('/vitals', buildVitals({ tempC: 38 }));
    await patient.post(`/alerts/${(await patient.listItems('/alerts'))[0].id}/ack`);
    expect(await listReasonTypes()).toEqual([['alert']]);
  });

  test("has the patient's latest figures", async () => {
    const patient = await createPatient();
    await patient.post('/vitals', buildVitals({ systolic: 170, diastolic: 95 }));
    await patient.post('/vitals', buildVitals({ weightKg: 61 }));
    for (const hoursAgo of [26, 22, 0]) await saveExchange(patient, hoursAgo);
    expect(await clinic.staff.listItems('/worklist')).toMatchObject([
      {
        lastPressure: { systolic: 170, diastolic: 95 },
        lastWeightKg: 61,
        lastFullDayUf: { day: getTimeHoursAgo(24).slice(0, 10), ufMl: 300 },
      },
    ]);
  });

  test('gives each patient on a later page their own readings', async () => {
    for (const systolic of [171, 172, 173, 174]) {
      await (await createPatient(`Patient ${systolic}`)).post('/vitals', buildVitals({ systolic }));
    }
    const { nextCursor } = await clinic.staff.get('/worklist?limit=1');
    expect(await clinic.staff.listItems(`/worklist?cursor=${nextCursor}`)).toMatchObject(
      [172, 173, 174].map((systolic) => ({
        displayName: `Patient ${systolic}`,
        lastPressure: { systolic },
      }))
    );
  });

  describe('with an urgent alert that a clear bag has resolved', () => {
    let reviewPath;
    beforeEach(async () => {
      const patient = await createPatient();
      await saveExchange(patient, 4, { effluent: 'cloudy' });
      await saveExchange(patient, 0);
      reviewPath = `/alerts/${(await patient.listItems('/alerts'))[0].id}/review`;
    });

    test('keeps it until it is marked reviewed', async () => {
      expect(await listReasonTypes()).toEqual([['urgentAlert']]);
      await clinic.staff.post(reviewPath);
      expect(await listReasonTypes()).toEqual([]);
    });

    test('keeps who reviewed it first, and when', async () => {
      const colleague = { displayName: 'Dr Rao', email: 'rao@example.org' };
      await clinic.staff.post('/clinic/staff', colleague);
      const reviewed = await clinic.staff.post(reviewPath);
      expect(reviewed).toMatchObject({
        reviewedBy: 'Nurse Okafor',
        reviewedAt: expect.any(String),
      });
      expect(await (await server.signIn(colleague.email)).post(reviewPath)).toEqual(reviewed);
    });
  });
});

describe('the patient search', () => {
  beforeAll(async () => {
    clinic = await server.createClinic();
    for (const name of ['王伟明', 'Sean O’Brien']) await createPatient(name);
    await linkMachine(await createPatient('José Núñez'));
  });

  test.each([
    ['', ['José Núñez', 'Sean O’Brien', '王伟明']],
    ['nunez JOSE', ['José Núñez']],
    ["o'brien", ['Sean O’Brien']],
    ['伟明', ['王伟明']],
    ['hc100', ['José Núñez']],
    ['sean example.org', ['Sean O’Brien']],
    ['Ann Lee', []],
  ])('for %j finds %j', async (search, expected) => {
    const patients = await clinic.staff.listItems(`/patients?${new URLSearchParams({ search })}`);
    expect(patients.map(({ displayName }) => displayName)).toEqual(expected);
  });
});

test('a review of an alert that has been raised again since it was seen changes nothing', async () => {
  const ownClinic = await server.createClinic();
  const owner = await server.createPatient(ownClinic);
  await owner.post('/exchanges', buildExchange({ effluent: 'cloudy' }));
  const [seen] = await owner.listItems('/alerts');
  await deleteRecord(owner, 'exchanges', await owner.post('/exchanges', buildExchange()));
  const alert = await ownClinic.staff.post(`/alerts/${seen.id}/review?createdAt=${seen.createdAt}`);
  expect(alert.reviewedAt).toBeNull();
});
