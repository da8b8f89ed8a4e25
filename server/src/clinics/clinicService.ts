import { randomBytes } from 'node:crypto';
import type { ClinicInput, StaffInput } from '@cleartide/core';
import type { Pool, PoolClient } from 'pg';
import { generateAccessCode } from '../access/accessCodes';
import { closeUser, findOrInsertUser, lockUserForRole } from '../account/accountQueries';
import { insertArticle } from '../articles/articleQueries';
import { STARTER_ARTICLES } from '../articles/starterArticles';
import { deleteUserSessions } from '../auth/authQueries';
import { endUserSessions } from '../auth/authService';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
import { ApiError, createFieldError } from '../http/errors';
import { assignUserToClinic, insertClinic, lockClinic, selectStaff } from './clinicQueries';

const JOIN_CODE_LENGTH = 8;
const MAX_STAFF_PER_CLINIC = 200;

export function generateJoinCode(): string {
  return generateAccessCode(JOIN_CODE_LENGTH);
}

export function generateIngestKey(): string {
  return `ingest_${randomBytes(32).toString('base64url')}`;
}

/** Makes the account of an e-mail address a staff member, unless it is a patient's or relative's. */
export async function addStaffMember(
  connection: PoolClient,
  clinicId: string,
  { email, displayName }: StaffInput
) {
  await lockClinic(connection, clinicId);
  const staff = await selectStaff(connection, clinicId);
  if (staff.length >= MAX_STAFF_PER_CLINIC) throw new ApiError('limit_reached');

  const userId = await findOrInsertUser(connection, { email }, 'en');
  const staffMember =
    (await lockUserForRole(connection, userId, 'clinician')) &&
    (await assignUserToClinic(connection, clinicId, userId, displayName));
  if (!staffMember) throw createFieldError('email', { reason: 'emailInUse' });

  // A session from before has a patient's long lifetime.
  await deleteUserSessions(connection, userId);
  return staffMember;
}

export async function removeStaffMember(context: ServerContext, clinicId: string, userId: string) {
  await runTransaction(context.pool, async (connection) => {
    await lockClinic(connection, clinicId);
    const staff = await selectStaff(connection, clinicId);
    if (!staff.some(({ id }) => id === userId)) throw new ApiError('not_found');
    if (staff.length === 1) throw new ApiError('last_staff_member');
    await closeUser(connection, userId);
  });
  await endUserSessions(context, userId);
}

/** Creates a clinic with its first staff member and the starter articles as drafts. */
export function createClinic(pool: Pool, clinic: ClinicInput, firstStaffMember: StaffInput) {
  return runTransaction(pool, async (connection) => {
    const ingestKey = generateIngestKey();
    const { id: clinicId, joinCode } = await insertClinic(
      connection,
      clinic,
      generateJoinCode(),
      ingestKey
    );
    await addStaffMember(connection, clinicId, firstStaffMember);
    // Lists are newest first, so the article to read first is inserted last.
    for (const article of STARTER_ARTICLES.toReversed())
      await insertArticle(connection, clinicId, article, true);
    return { clinicId, joinCode, ingestKey };
  });
}
