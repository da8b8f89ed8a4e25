import { DAY_MS, type DeviceLink, type MachineLinkInput } from '@cleartide/core';
import { lockClinic } from '../clinics/clinicQueries';
import type { ServerContext } from '../context';
import type { Database } from '../db/query';
import { createFieldError } from '../http/errors';
import { runPatientTransaction, type PatientTransaction } from '../patients/patientTransaction';
import { formatInZone } from '../patients/timeZones';
import {
  endPatientMachineLink,
  lockMachineHistory,
  selectLastSessionStart,
  upsertMachineLink,
  type MachineHolding,
} from './machineQueries';

/** Returns the earliest time at which the machine can have left `previous`. */
async function getEarliestHandoverMs(database: Database, previous: MachineHolding | undefined) {
  if (!previous) return -Infinity;
  if (previous.until) return Date.parse(previous.until);
  const lastStart = await selectLastSessionStart(database, previous.id);
  return lastStart ? Date.parse(lastStart) + 1 : Date.parse(previous.since);
}

/**
 * Links a serial to the patient from `since`: by default 24 hours ago, and never before the last
 * holder gave it up. A serial that another patient still holds needs an explicit `since`, so that
 * a mistyped serial cannot divert that patient's sessions.
 */
async function storeMachineLink(
  { database, patient, announceChange }: PatientTransaction,
  { machineSerial, since }: MachineLinkInput
): Promise<{ link: DeviceLink; formerHolderId: string | undefined }> {
  await lockClinic(database, patient.clinicId);
  const history = await lockMachineHistory(database, patient.clinicId, machineSerial);
  const ownLink = history.find((link) => link.patientId === patient.id && !link.until);
  const previous = history.find((link) => link !== ownLink);
  const isHandover = previous !== undefined && !previous.until;
  if (isHandover && !since) throw createFieldError('machineSerial', { reason: 'machineInUse' });

  const earliestMs = await getEarliestHandoverMs(database, previous);
  const statedSince = since ?? ownLink?.since;
  const sinceMs = statedSince ? Date.parse(statedSince) : Math.max(Date.now() - DAY_MS, earliestMs);
  if (sinceMs < earliestMs) {
    const until = formatInZone(patient.timeZone, earliestMs);
    throw createFieldError('since', { reason: 'machineOverlap', values: { until } });
  }

  if (isHandover) await endPatientMachineLink(database, previous.patientId, new Date(sinceMs));
  if (!ownLink) await endPatientMachineLink(database, patient.id);
  announceChange('profile');
  const link = await upsertMachineLink(
    database,
    patient.clinicId,
    patient.id,
    machineSerial,
    new Date(sinceMs)
  );
  return { link, formerHolderId: isHandover ? previous.patientId : undefined };
}

/** Links a machine and, after a handover, tells the former holder's clients too. */
export async function linkMachine(
  context: ServerContext,
  patientId: string,
  input: MachineLinkInput
): Promise<DeviceLink> {
  const { link, formerHolderId } = await runPatientTransaction(context, patientId, (transaction) =>
    storeMachineLink(transaction, input)
  );
  if (formerHolderId) {
    await runPatientTransaction(context, formerHolderId, async ({ announceChange }) =>
      announceChange('profile')
    );
  }
  return link;
}
