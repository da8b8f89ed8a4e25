import { randomUUID } from 'node:crypto';
import {
  buildRecord,
  exchangeInputSchema,
  extractReadings,
  findViolation,
  vitalInputSchema,
  type Alert,
  type Page,
  type PatientRecord,
  type RecordInputByKind,
  type RecordKind,
} from '@cleartide/core';
import { upsertRecord } from '@cleartide/server';
import dayjs from 'dayjs';
import { backdateLatestWrites } from './backdate';
import { generateExchanges, generateNights, NIGHT_DURATION_HOURS } from './dialysisHistory';
import { generateLabPanels } from './labHistory';
import { drawLabReportPhoto } from './labReportPhoto';
import type { PatientContext } from './seedServer';
import { generateVitals } from './vitalsHistory';

/** Covers all of yesterday, whose UF total can be negative. */
const RECENT_HOUR_COUNT = 48;

/** A lab has only a date, so its entry is given a time in that afternoon. */
function getLabEntryTime(sampledOn: string): string {
  return dayjs(`${sampledOn}T16:20`).format();
}

function addVersion<Fields>(fields: Fields, updatedAt: string) {
  return { ...fields, id: randomUUID(), updatedAt };
}

/**
 * Posts every record that is recent or out of range, so that the server raises and resolves the
 * alerts. The rest cannot affect an alert and are inserted directly, which is much faster.
 */
async function storeRecords<Kind extends RecordKind>(
  { pool, now, sample, patient }: PatientContext,
  kind: Kind,
  inputs: RecordInputByKind[Kind][]
): Promise<void> {
  const alertSettings = { dryWeightKg: sample.profile.dryWeightKg, thresholds: [] };
  const isRoutine = (record: PatientRecord) =>
    now.diff(record.updatedAt, 'hour') > RECENT_HOUR_COUNT &&
    !extractReadings(record).some((reading) => findViolation(reading, alertSettings));

  const records = inputs.map((input) => buildRecord(kind, input, patient.id));
  for (const record of records.filter(isRoutine)) {
    await upsertRecord(pool, kind, record, record.updatedAt, false);
  }
  for (const record of records.filter((record) => !isRoutine(record))) {
    await patient.callApi('POST', `/${kind}`, record);
  }
}

async function seedLabs(context: PatientContext): Promise<void> {
  const { sample, patient, now } = context;
  const panels = generateLabPanels(sample, now);
  const labs = panels
    .flatMap(({ rows }) => rows)
    .map((row) => addVersion(row, getLabEntryTime(row.sampledOn)));
  await storeRecords(context, 'labs', labs);

  for (const { sampledOn, rows } of panels.filter(({ hasPhoto }) => hasPhoto)) {
    const labIds = labs.filter((lab) => lab.sampledOn === sampledOn).map(({ id }) => id);
    const photo = drawLabReportPhoto(sample.profile.displayName, sampledOn, rows);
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
  const vitals = generateVitals(context.sample, context.now).map((fields) =>
    vitalInputSchema.parse(addVersion(fields, fields.takenAt))
  );
  const exchanges = generateExchanges(context.sample, context.now).map((fields) =>
    exchangeInputSchema.parse(addVersion(fields, fields.startedAt))
  );
  await storeRecords(context, 'vitals', vitals);
  await storeRecords(context, 'exchanges', exchanges);
  await seedMachineNights(context);
  await seedLabs(context);
  await seedAlertResponses(context);
}
