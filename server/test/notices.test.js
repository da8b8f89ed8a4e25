import { randomUUID } from 'node:crypto';
import { formatOffsetDateTime } from '@cleartide/core';
import { CLINIC_PHONE } from '../../test/support/accounts';
import { advanceJobs } from '../../test/support/advanceJobs';
import { buildExchange, buildVitals, createMiddayClock } from '../../test/support/inputs';
import { startTestServer } from '../../test/support/testServer';

const clock = createMiddayClock();
let server, clinic, patient, relative, staff;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  clinic = await server.createClinic();
  staff = clinic.staff;
  patient = await server.createPatient(clinic, { timeZone: clock.timeZone });
  relative = await server.createRelative(patient);
  await takeMailsAfter(60);
});
afterAll(() => server.close());

/** Lets `minutes` pass for the job queue, and returns the e-mail sent since the last call. */
async function takeMailsAfter(minutes) {
  await advanceJobs(server.pool, minutes);
  return server.mails.splice(0);
}

async function takeRecipientsAfter(minutes) {
  const names = {
    [patient.email]: 'patient',
    [relative.email]: 'relative',
    [staff.email]: 'staff',
  };
  return (await takeMailsAfter(minutes)).map(({ to }) => names[to] ?? to).sort();
}

const saveVitals = (fields) => patient.post('/vitals', buildVitals(fields));
const saveExchange = (fields, hoursAgo = 0) =>
  patient.post(
    '/exchanges',
    buildExchange({ startedAt: clock.getTimeHoursAgo(hoursAgo), ...fields })
  );
const sendMessage = (sender) =>
  sender.post('/messages', { id: randomUUID(), text: 'Fever again', patientId: patient.id });
const getAlertPath = async () => `/alerts/${(await patient.listItems('/alerts'))[0].id}`;

describe('an urgent alert', () => {
  test('goes at once to the patient, family and care team', async () => {
    await saveExchange({ effluent: 'cloudy' });
    expect(await takeRecipientsAfter(0)).toEqual(['patient', 'relative', 'staff']);
  });

  test('goes out when a later clear bag arrived first', async () => {
    await saveExchange({ effluent: 'clear' });
    await saveExchange({ effluent: 'bloody' }, 4);
    expect(await takeRecipientsAfter(0)).toEqual(['patient', 'relative', 'staff']);
  });

  describe('that has gone out', () => {
    let exchange;
    beforeEach(async () => {
      exchange = await saveExchange({ effluent: 'cloudy' }, 1);
      await takeMailsAfter(0);
    });

    test('does not go out again when its write is repeated', async () => {
      await patient.post('/exchanges', exchange);
      expect(await takeRecipientsAfter(5)).toEqual([]);
    });

    test('goes to the care team again after 15 minutes', async () => {
      expect(await takeRecipientsAfter(14)).toEqual([]);
      expect(await takeRecipientsAfter(1)).toEqual(['staff']);
    });

    test('goes to the care team again though it is acknowledged and resolved', async () => {
      await patient.post(`${await getAlertPath()}/ack`);
      await saveExchange({ effluent: 'clear' });
      expect(await takeRecipientsAfter(15)).toEqual(['staff']);
    });

    test('does not go out again once it is reviewed', async () => {
      await staff.post(`${await getAlertPath()}/review`);
      expect(await takeRecipientsAfter(60)).toEqual([]);
    });
  });
});

describe('any other alert', () => {
  beforeEach(() => saveVitals({ systolic: 180 }));

  test('goes to the patient and family after two minutes', async () => {
    expect(await takeRecipientsAfter(1)).toEqual([]);
    expect(await takeRecipientsAfter(1)).toEqual(['patient', 'relative']);
  });

  test('is not sent when it is resolved by then', async () => {
    await saveVitals({ systolic: 130 });
    expect(await takeRecipientsAfter(60)).toEqual([]);
  });

  test('is not sent when it is acknowledged by then', async () => {
    await patient.post(`${await getAlertPath()}/ack`);
    expect(await takeRecipientsAfter(60)).toEqual([]);
  });

  test('shares one notice with the other alerts of its record', async () => {
    await saveVitals({ systolic: 190, diastolic: 110, tempC: 39 });
    expect(await takeRecipientsAfter(2)).toEqual(['patient', 'relative']);
  });

  test('is sent again when a change of limits reopens it', async () => {
    await takeMailsAfter(2);
    await staff.put(`/patients/${patient.id}/thresholds/systolic`, { high: 190 });
    await staff.put(`/patients/${patient.id}/thresholds/systolic`, { high: 170 });
    expect(await takeRecipientsAfter(2)).toEqual(['patient', 'relative']);
  });

  test('reaches a relative who linked after it was raised', async () => {
    const newRelative = await server.createRelative(patient);
    await takeMailsAfter(0);
    expect(await takeRecipientsAfter(2)).toContain(newRelative.email);
  });
});

describe('a negative daily UF', () => {
  async function uploadSession(hoursAgo) {
    const machineSerial = 'HC-100';
    await staff.put(`/patients/${patient.id}/machine`, { machineSerial });
    const session = { startedAt: clock.getTimeHoursAgo(hoursAgo), fillMl: 10_000, drainMl: 9500 };
    await clinic.machine.post('/ingest/sessions', { machineSerial, ...session });
  }

  test('is not sent for a part-day total from manual exchanges', async () => {
    await saveExchange({ drainMl: 1900 });
    expect(await takeRecipientsAfter(60)).toEqual([]);
  });

  test('is sent for a day that is over', async () => {
    await saveExchange({ drainMl: 1900 }, 24);
    expect(await takeRecipientsAfter(2)).toEqual(['patient', 'relative']);
  });

  test('is sent once, however often the total changes', async () => {
    await saveExchange({ drainMl: 1900 }, 24);
    await takeMailsAfter(2);
    await uploadSession(15);
    expect(await takeRecipientsAfter(60)).toEqual([]);
  });

  test("is sent when a machine session is added to today's manual total", async () => {
    await saveExchange({ drainMl: 1900 });
    await takeMailsAfter(2);
    await uploadSession(11);
    expect(await takeRecipientsAfter(2)).toEqual(['patient', 'relative']);
  });

  test('is sent when the day ends with the alert still open', async () => {
    await patient.patch('/profile', { timeZone: 'Etc/GMT+12' });
    await saveExchange({ drainMl: 1900, startedAt: formatOffsetDateTime(Date.now(), -11 * 60) });
    expect(await takeRecipientsAfter(2)).toEqual([]);
    // The server's clock cannot be moved, but at UTC+14 that day is always over.
    await patient.patch('/profile', { timeZone: 'Pacific/Kiritimati' });
    expect(await takeRecipientsAfter(30)).toEqual([]);
    expect(await takeRecipientsAfter(25 * 60)).toEqual(['patient', 'relative']);
  });
});

describe('an unread message', () => {
  const readUntil = (reader, { id }) =>
    reader.post('/messages/read', { messageId: id, patientId: patient.id });

  test('goes to the care team after ten minutes, once for several messages', async () => {
    for (const sender of [patient, relative, patient]) await sendMessage(sender);
    expect(await takeRecipientsAfter(9)).toEqual([]);
    expect(await takeRecipientsAfter(1)).toEqual(['staff']);
  });

  test('from the care team goes to the patient and family', async () => {
    await sendMessage(staff);
    expect(await takeRecipientsAfter(10)).toEqual(['patient', 'relative']);
  });

  test('is not sent when it is read by then', async () => {
    await readUntil(staff, await sendMessage(patient));
    expect(await takeRecipientsAfter(60)).toEqual([]);
  });

  test('is not sent to a relative who has read it', async () => {
    await readUntil(relative, await sendMessage(staff));
    expect(await takeRecipientsAfter(10)).toEqual(['patient']);
  });

  test('is sent again only to those who have read the earlier one', async () => {
    const earlier = await sendMessage(staff);
    await takeMailsAfter(10);
    await readUntil(relative, earlier);
    await sendMessage(staff);
    expect(await takeRecipientsAfter(10)).toEqual(['relative']);
  });
});

describe.each([
  ['urgentAlerts', () => saveExchange({ effluent: 'cloudy' })],
  ['otherAlerts', () => saveVitals({ systolic: 187 })],
  ['messages', () => sendMessage(staff)],
])('a notice of %s', (setting, causeNotice) => {
  test('is not sent to a user who has turned it off', async () => {
    await relative.patch('/me', { notices: { [setting]: false } });
    await causeNotice();
    const recipients = await takeRecipientsAfter(10);
    expect(recipients.filter((name) => name !== 'staff')).toEqual(['patient']);
  });

  test("is in each reader's language", async () => {
    await patient.patch('/me', { language: 'zh' });
    await relative.patch('/me', { language: 'es' });
    await causeNotice();
    const mails = await takeMailsAfter(10);
    expect(Object.fromEntries(mails.map(({ to, text }) => [to, text]))).toMatchObject({
      [patient.email]: expect.stringContaining('您'),
      [relative.email]: expect.stringMatching(/su familiar/i),
    });
  });

  test('has no name, metric, value or message text', async () => {
    await causeNotice();
    const contents = (await takeMailsAfter(10)).map(({ subject, text }) => subject + text).join();
    expect(contents).toContain('Cleartide');
    expect(contents.replaceAll(CLINIC_PHONE, '')).not.toMatch(/\d|Ann|cloudy|systolic|fever/i);
  });
});
