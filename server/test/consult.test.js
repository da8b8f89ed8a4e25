import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '../../test/support/photos';
import { listEventPayloads, listPages } from '../../test/support/records';
import { startTestServer } from '../../test/support/testServer';
import { waitForEvent } from '../../test/support/waitUntil';

let server, clinic, staff, patient, relative;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  clinic = await server.createClinic();
  staff = clinic.staff;
  patient = await server.createPatient(clinic);
  relative = await server.createRelative(patient);
});
afterAll(() => server.close());

const buildMessage = (fields) => ({
  id: randomUUID(),
  text: 'Hi',
  patientId: patient.id,
  ...fields,
});
const sendMessage = (sender, fields) => sender.post('/messages', buildMessage(fields));
const readUntil = (reader, { id }) =>
  reader.post(`/messages/read?patientId=${patient.id}`, { messageId: id });
const listStates = async () => (await patient.listItems('/messages')).map(({ state }) => state);
const countUnread = async (reader) => (await reader.get('/messages/unread')).count;

describe('message:send', () => {
  let socket;
  beforeEach(async () => {
    socket = await patient.connectSocket();
  });

  const emitMessage = (message) => socket.emitWithAck('message:send', message);

  test('is acknowledged with the stored message', async () => {
    const message = await emitMessage({ id: randomUUID(), text: '你好 👋' });
    expect(message).toMatchObject({ text: '你好 👋', state: 'sent' });
    expect(await patient.listItems('/messages')).toEqual([message]);
  });

  test('stores and announces a repeated message once', async () => {
    const staffSocket = await staff.connectSocket();
    const input = buildMessage();
    const [message, repeat] = await Promise.all([emitMessage(input), emitMessage(input)]);
    expect(repeat).toEqual(message);
    expect(await listEventPayloads(patient, staffSocket, 'message:new')).toEqual([message]);
  });

  test('keeps the order of a burst of messages', async () => {
    const inputs = Array.from({ length: 40 }, (_, index) => buildMessage({ text: `No. ${index}` }));
    await Promise.all(inputs.map(emitMessage));
    const thread = (await listPages(patient, '/messages', { limit: 15 })).flat().reverse();
    expect(thread.map(({ text }) => text)).toEqual(inputs.map(({ text }) => text));
  });

  test('accepts an image without text', async () => {
    const imageFileId = await uploadPhoto(patient);
    const message = await emitMessage({ id: randomUUID(), imageFileId });
    expect(message).toMatchObject({ text: null, imageFileId });
  });

  test('refuses an empty message', async () => {
    expect(await emitMessage(buildMessage({ text: ' ' }))).toMatchObject({
      status: 422,
      error: { fields: { text: 'Write a message or add a photo.' } },
    });
  });

  test("refuses another patient's image", async () => {
    const imageFileId = await uploadPhoto(await server.createPatient(clinic));
    expect((await emitMessage(buildMessage({ imageFileId }))).status).toBe(422);
  });

  test("does not return another patient's message for a reused id", async () => {
    const otherPatient = await server.createPatient(clinic);
    const { id } = await sendMessage(otherPatient, { patientId: otherPatient.id });
    expect((await emitMessage(buildMessage({ id }))).status).toBe(404);
  });
});

test("a message has its sender's own name and role, whatever it claims", async () => {
  for (const sender of [staff, relative, patient]) {
    await sendMessage(sender, { senderRole: 'clinician', senderName: 'Doctor' });
  }
  expect(await relative.listItems('/messages')).toMatchObject([
    { senderName: 'Ann Lee', senderRole: 'patient' },
    { senderName: 'Ben Lee', senderRole: 'family' },
    { senderName: 'Nurse Okafor', senderRole: 'clinician' },
  ]);
});

describe('the read state', () => {
  test("of a patient's message changes live when the care team reads it", async () => {
    const socket = await patient.connectSocket();
    const message = await sendMessage(patient);
    await readUntil(staff, message);
    const change = await waitForEvent(socket, 'message:state');
    expect(change).toEqual({ channelId: patient.id, ids: [message.id], state: 'read' });
  });

  test('does not change when a relative reads', async () => {
    await sendMessage(patient);
    await readUntil(relative, await sendMessage(staff));
    expect(await listStates()).toEqual(['sent', 'sent']);
  });

  test("of the care team's message, but not their own, changes when the patient reads", async () => {
    await sendMessage(patient);
    await readUntil(patient, await sendMessage(staff));
    expect(await listStates()).toEqual(['read', 'sent']);
  });

  test('does not change for a message that arrived after the one that was read', async () => {
    const first = await sendMessage(patient);
    await sendMessage(patient);
    await readUntil(staff, first);
    expect(await listStates()).toEqual(['sent', 'read']);
  });
});

describe('the unread count', () => {
  test("leaves out the caller's own messages", async () => {
    await sendMessage(patient);
    await sendMessage(staff);
    expect([await countUnread(patient), await countUnread(relative)]).toEqual([1, 2]);
  });

  test('is cleared for the reader only', async () => {
    await readUntil(relative, await sendMessage(staff));
    expect([await countUnread(patient), await countUnread(relative)]).toEqual([1, 0]);
  });

  test('does not rise when an older message is reported read late', async () => {
    const first = await sendMessage(staff);
    await readUntil(patient, await sendMessage(staff));
    await readUntil(patient, first);
    expect(await countUnread(patient)).toBe(0);
  });

  test('starts at zero for a new relative', async () => {
    await sendMessage(staff);
    expect(await countUnread(await server.createRelative(patient))).toBe(0);
  });
});

describe('the inbox', () => {
  test('has the longest wait first and answered threads last', async () => {
    const [answered, recent] = await Promise.all([1, 2].map(() => server.createPatient(clinic)));
    await sendMessage(answered, { patientId: answered.id });
    const { sentAt } = await sendMessage(patient);
    await sendMessage(recent, { patientId: recent.id });
    await sendMessage(relative);
    await sendMessage(staff, { patientId: answered.id });
    expect(await staff.listItems('/inbox')).toMatchObject([
      { patientId: patient.id, waitingSince: sentAt, unreadCount: 2 },
      { patientId: recent.id, unreadCount: 1 },
      { patientId: answered.id, waitingSince: null },
    ]);
  });

  test('keeps a thread waiting when it is read but not answered', async () => {
    const message = await sendMessage(patient);
    await readUntil(staff, message);
    const threads = await staff.listItems('/inbox');
    expect(threads).toMatchObject([{ waitingSince: message.sentAt, unreadCount: 0 }]);
  });

  test('keeps a later message waiting when an earlier one needs no reply', async () => {
    const [first, second] = [await sendMessage(patient), await sendMessage(patient)];
    await staff.post('/messages/dismiss', { patientId: patient.id, messageId: first.id });
    expect(await staff.listItems('/inbox')).toMatchObject([{ waitingSince: second.sentAt }]);
  });
});
