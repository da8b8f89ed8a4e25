import { randomUUID } from 'node:crypto';
import type { CareRecord, FamilyLink } from '@cleartide/core';
import { backdateLatestWrites } from './backdate';
import { getLocalTime, HISTORY_DAY_COUNT } from './calendar';
import { listPrescriptions } from './prescriptions';
import { seedRecords } from './seedRecords';
import type { Account, ClinicContext, PatientContext } from './seedServer';
import type { SamplePatient } from './types';

async function seedProfile(context: PatientContext): Promise<void> {
  const { sample, patient, nurse, joinCode: clinicCode, now } = context;
  const { profile, preferences, machineSerial } = sample;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await patient.callApi('POST', '/profile', { ...profile, clinicCode, timeZone });
  if (preferences) await patient.callApi('PATCH', '/me', preferences);
  if (!machineSerial) return;

  const since = getLocalTime(now, HISTORY_DAY_COUNT, '11:00');
  await nurse.callApi('PUT', `/patients/${patient.id}/machine`, {
    machineSerial,
    since: since.format(),
  });
  await backdateLatestWrites(context, since);
}

async function seedRelative(context: PatientContext): Promise<Account | undefined> {
  const { sample, patient, now } = context;
  if (!sample.relative) return undefined;
  const { email, displayName, relationship } = sample.relative;
  const relative = await context.signIn(email);
  await relative.callApi('PATCH', '/me', { role: 'family', displayName });
  const { inviteCode } = await patient.callApi<FamilyLink>('POST', '/family/invite');
  await relative.callApi('POST', '/family/link', { inviteCode, relationship });
  await backdateLatestWrites(context, getLocalTime(now, HISTORY_DAY_COUNT, '18:30'));
  return relative;
}

async function seedCareRecords(context: PatientContext): Promise<void> {
  const { sample, patient, nurse, doctor, now } = context;
  const careRecords = [...listPrescriptions(sample), ...(sample.careRecords ?? [])];
  for (const { daysAgo, unread, ...fields } of careRecords) {
    const author = fields.type === 'prescription' || fields.type === 'assessment' ? doctor : nurse;
    const { id } = await author.callApi<CareRecord>('POST', '/care-records', {
      ...fields,
      patientId: patient.id,
    });
    if (!unread) await patient.callApi('POST', `/care-records/${id}/read`);
    await backdateLatestWrites(context, getLocalTime(now, daysAgo, '11:30'));
  }
}

async function seedMessages(context: PatientContext, relative?: Account): Promise<void> {
  const { sample, patient, nurse, now } = context;
  const senders = { patient, family: relative, clinician: nurse };
  const patientId = patient.id;
  for (const { hoursAgo, senderRole, text, unread } of sample.messages ?? []) {
    const sender = senders[senderRole];
    if (!sender) throw new Error(`${sample.email} has a family message but no relative`);
    const messageId = randomUUID();
    await sender.callApi('POST', '/messages', { id: messageId, patientId, text });
    const reader = sender === nurse ? patient : nurse;
    if (!unread) await reader.callApi('POST', '/messages/read', { messageId, patientId });
    await backdateLatestWrites(context, now.subtract(hoursAgo, 'hour'));
  }
}

export async function seedPatient(clinic: ClinicContext, sample: SamplePatient): Promise<void> {
  const context = { ...clinic, sample, patient: await clinic.signIn(sample.email) };
  await seedProfile(context);
  const relative = await seedRelative(context);
  await seedCareRecords(context);
  await seedRecords(context);
  await seedMessages(context, relative);
}
