import { randomUUID } from 'node:crypto';
import type { Alert, Page, RecordKind } from '@cleartide/core';
import dayjs from 'dayjs';
import { backdateLatestWrites } from './backdate';
import { generateExchanges, generateNights, NIGHT_DURATION_HOURS } from './dialysisHistory';
import { generateLabPanels } from './labHistory';
import { drawLabReportPhoto } from './labReportPhoto';
import type { Account, PatientContext } from './seedServer';
import { generateVitals } from './vitalsHistory';

/** A lab has only a date, so its entry is given a time in that afternoon. */
function getLabEntryTime(sampledOn: string): string {
  return dayjs(`${sampledOn}T16:20`).format();
}

async function postRecord(patient: Account, kind: RecordKind, updatedAt: string, fields: object) {
  const id = randomUUID();
  await patient.callApi('POST', `/${kind}`, { ...fields, id, updatedAt });
  return id;
}

async function seedLabs({ sample, patient, now }: PatientContext): Promise<void> {
  for (const { sampledOn, rows, hasPhoto } of generateLabPanels(sample, now)) {
    const labIds = [];
    for (const row of rows) {
      labIds.push(await postRecord(patient, 'labs', getLabEntryTime(sampledOn), row));
    }
    if (!hasPhoto) continue;

    const photo = await drawLabReportPhoto(sample.profile.displayName, sampledOn, rows);
    const upload = new FormData();
    upload.set('file', new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }));
    const file = await patient.callApi<{ id: string }>('POST', '/files', upload);
    await patient.callApi('POST', '/lab-photos', { labIds, photoFileId: file.id });
  }
}

async function seedMachineNights(context: PatientContext): Promise<void> {
  const { machineSerial, missedUploadCount = 0 } = context.sample;
  if (!machineSerial) return;
  const nights = generateNights(machineSerial, context.now);
  const uploadedNights = nights.slice(0, nights.length - missedUploadCount);
  for (const night of uploadedNights)
    await context.callIngestApi('POST', '/ingest/sessions', night);
  const lastStart = dayjs(uploadedNights.at(-1)?.startedAt);
  await backdateLatestWrites(context, lastStart.add(NIGHT_DURATION_HOURS, 'hour'));
}

/** Dates each alert at its reading. Past alerts are also acknowledged and reviewed. */
async function seedAlertResponses(context: PatientContext): Promise<void> {
  const { pool, patient, nurse } = context;
  const { items } = await patient.callApi<Page<Alert>>('GET', '/alerts');
  for (const { id, metric, state, sourceType, measuredAt } of items) {
    const raisedAt = dayjs(sourceType === 'lab' ? getLabEntryTime(measuredAt) : measuredAt);
    await pool.query('UPDATE alerts SET created_at = $2 WHERE id = $1', [id, raisedAt.toDate()]);
    // The worklist shows a negative day as a reason of its own only once its alert is reviewed.
    if (state !== 'resolved' && metric !== 'dailyUf') continue;

    await patient.callApi('POST', `/alerts/${id}/ack`);
    await nurse.callApi('POST', `/alerts/${id}/review`);
    await backdateLatestWrites(context, raisedAt.add(40, 'minute'));
  }
}

export async function seedRecords(context: PatientContext): Promise<void> {
  const { sample, patient, now } = context;
  for (const vitals of generateVitals(sample, now)) {
    await postRecord(patient, 'vitals', vitals.takenAt, vitals);
  }
  for (const exchange of generateExchanges(sample, now)) {
    await postRecord(patient, 'exchanges', exchange.startedAt, exchange);
  }
  await seedMachineNights(context);
  await seedLabs(context);
  await seedAlertResponses(context);
}
