import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import type { DialysisSession } from '@cleartide/core';
import { createPool, exitWithError } from '@cleartide/server';
import dayjs from 'dayjs';
import { createApiCaller } from './backend/apiCaller';
import { getDatabaseUrl } from './backend/database';
import { LOOPBACK_HOST, readPort } from './backend/ports';
import { NIGHT_DURATION_HOURS, NIGHT_FILL_ML } from './sample/dialysisHistory';
import { MACHINE_PATIENT } from './sample/otherPatients';
import { findSampleClinic } from './sample/seedState';

async function readSampleIngestKey(): Promise<string> {
  const pool = createPool(getDatabaseUrl(), 1);
  const clinic = await findSampleClinic(pool).finally(() => pool.end());
  if (!clinic) throw new Error('The database has no sample clinic; pass an ingest key with --key.');
  return clinic.ingestKey;
}

try {
  const { values } = parseArgs({
    options: {
      serial: { type: 'string', default: MACHINE_PATIENT.machineSerial },
      'started-at': {
        type: 'string',
        default: dayjs().subtract(NIGHT_DURATION_HOURS, 'hour').format(),
      },
      fill: { type: 'string', default: String(NIGHT_FILL_ML) },
      drain: { type: 'string' },
      effluent: { type: 'string' },
      key: { type: 'string' },
    },
  });
  const serverUrl = `http://${LOOPBACK_HOST}:${readPort('server')}`;
  // A stopped server is reported before the database, which may not exist yet, is opened.
  await createApiCaller(serverUrl)('GET', '/health');

  const callApi = createApiCaller(serverUrl, values.key ?? (await readSampleIngestKey()));
  const fillMl = Number(values.fill);
  const session = await callApi<DialysisSession>('POST', '/ingest/sessions', {
    machineSerial: values.serial,
    startedAt: values['started-at'],
    fillMl,
    drainMl: values.drain ? Number(values.drain) : fillMl + randomInt(400, 1200),
    effluent: values.effluent,
  });
  console.log(
    `${values.serial}: the session that started at ${session.startedAt} is stored with ` +
      `fill ${session.fillMl} mL, drain ${session.drainMl} mL and UF ${session.ufMl} mL.`
  );
} catch (error) {
  exitWithError('Upload failed', error);
}
