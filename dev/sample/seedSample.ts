import type { Article, Page } from '@cleartide/core';
import { createClinic } from '@cleartide/server';
import dayjs from 'dayjs';
import { createApiCaller } from '../backend/apiCaller';
import { HISTORY_DAY_COUNT } from './calendar';
import { CLINIC, DOCTOR, NURSE, PATIENTS } from './clinic';
import { seedPatient } from './seedPatient';
import { startSeedServer, type ClinicContext, type SeedDependencies } from './seedServer';
import {
  closeInterruptedSeedAccounts,
  findSampleClinic,
  isSampleAddressInUse,
  recordSeedFinish,
  recordSeedStart,
  type SampleClinic,
} from './seedState';

async function publishArticles({ pool, now, nurse }: ClinicContext): Promise<void> {
  const { items } = await nurse.callApi<Page<Article>>('GET', '/articles');
  const articleIds = items.map(({ id }) => id);
  for (const id of articleIds) {
    await nurse.callApi('PUT', `/articles/${id}/published`, { published: true });
  }
  await pool.query('UPDATE articles SET published_at = $2 WHERE id = ANY($1)', [
    articleIds,
    now.subtract(HISTORY_DAY_COUNT, 'day').toDate(),
  ]);
}

async function seedClinic(dependencies: SeedDependencies) {
  const { pool } = dependencies;
  const clinic = await createClinic(pool, CLINIC, NURSE);
  const { url, signIn, close } = await startSeedServer(dependencies);
  try {
    const nurse = await signIn(NURSE.email);
    await nurse.callApi('POST', '/clinic/staff', DOCTOR);
    const context: ClinicContext = {
      pool,
      now: dayjs(),
      joinCode: clinic.joinCode,
      nurse,
      doctor: await signIn(DOCTOR.email),
      callIngestApi: createApiCaller(url, clinic.ingestKey),
      signIn,
    };
    await publishArticles(context);
    await Promise.all(PATIENTS.map((sample) => seedPatient(context, sample)));
    return clinic;
  } finally {
    await close();
  }
}

/**
 * Adds the sample clinic through the API, unless the database has it. Returns `undefined`, and adds
 * nothing, when an account that the seed did not create has one of the sample addresses.
 */
export async function seedSampleOnce(
  dependencies: SeedDependencies,
  onSeedStart?: () => void
): Promise<SampleClinic | undefined> {
  const { pool } = dependencies;
  const existingClinic = await findSampleClinic(pool);
  if (existingClinic) return existingClinic;

  await closeInterruptedSeedAccounts(pool);
  if (await isSampleAddressInUse(pool)) return undefined;

  onSeedStart?.();
  await recordSeedStart(pool);
  const { clinicId, joinCode, ingestKey } = await seedClinic(dependencies);
  await recordSeedFinish(pool, clinicId, ingestKey);
  return { joinCode, ingestKey };
}
