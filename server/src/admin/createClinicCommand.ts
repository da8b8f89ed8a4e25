import { parseArgs } from 'node:util';
import { clinicInputSchema, staffInputSchema } from '@cleartide/core';
import type { Pool } from 'pg';
import { createClinic } from '../clinics/clinicService';
import { ApiError, parseInput } from '../http/errors';
import { englishFormatter } from '../http/requestLanguage';

const OPTION_BY_FIELD: Record<string, string> = {
  name: '--name',
  phone: '--phone',
  displayName: '--staff-name',
  email: '--staff-email',
};

function describeInvalidOptions(error: ApiError): string {
  const { fields = {} } = error.toReply(englishFormatter).error;
  return Object.entries(fields)
    .map(([field, message]) => `${OPTION_BY_FIELD[field]}: ${message}`)
    .join(' ');
}

export async function runCreateClinic(pool: Pool, commandArguments: string[]): Promise<void> {
  const { values } = parseArgs({
    args: commandArguments,
    options: {
      name: { type: 'string' },
      phone: { type: 'string' },
      'staff-name': { type: 'string' },
      'staff-email': { type: 'string' },
      json: { type: 'boolean' },
    },
  });

  try {
    const staffInput = { displayName: values['staff-name'], email: values['staff-email'] };
    const result = await createClinic(
      pool,
      parseInput(clinicInputSchema, values, englishFormatter),
      parseInput(staffInputSchema, staffInput, englishFormatter)
    );
    const summary = [
      `Clinic id:  ${result.clinicId}`,
      `Join code:  ${result.joinCode}`,
      `Ingest key: ${result.ingestKey} (shown only once)`,
    ];
    console.log(values.json ? JSON.stringify(result) : summary.join('\n'));
  } catch (error) {
    throw error instanceof ApiError
      ? new Error(describeInvalidOptions(error), { cause: error })
      : error;
  }
}
