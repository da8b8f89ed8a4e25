import { INVITE_CODE_LENGTH, type FamilyLink, type FamilyLinkInput } from '@cleartide/core';
import { generateAccessCode } from '../access/accessCodes';
import { selectUser } from '../account/accountQueries';
import { applyUserPatch } from '../account/accountService';
import { advanceThreadPosition } from '../consult/readStateQueries';
import type { Database } from '../db/query';
import { ApiError } from '../http/errors';
import type { RequestInfo } from '../http/route';
import { queueNotice } from '../notices/noticeQueue';
import { runPatientTransaction, type PatientTransaction } from '../patients/patientTransaction';
import {
  activateLink,
  deletePendingInvite,
  findInvitingPatientId,
  insertInvite,
  selectCurrentLinks,
} from './familyQueries';

const MAX_LINKS_PER_PATIENT = 20;

/** Creates an invite, which cancels the pending one. */
export async function createInvite({ database, patient, announceChange }: PatientTransaction) {
  await deletePendingInvite(database, patient.id);
  const activeLinks = await selectCurrentLinks(database, patient.id);
  if (activeLinks.length >= MAX_LINKS_PER_PATIENT) throw new ApiError('limit_reached');

  let invite: FamilyLink | undefined;
  while (!invite)
    invite = await insertInvite(database, patient.id, generateAccessCode(INVITE_CODE_LENGTH));
  announceChange('family');
  return invite;
}

async function requireUnlinked(database: Database, userId: string): Promise<void> {
  if ((await selectUser(database, userId)).familyLinkId) throw new ApiError('already_linked');
}

export async function redeemInvite(
  { context, clientAddress }: RequestInfo,
  userId: string,
  { inviteCode, relationship }: FamilyLinkInput
): Promise<FamilyLink> {
  // A repeat whose first reply was lost must not be told that its code is invalid.
  await requireUnlinked(context.pool, userId);
  const invalidInviteError = new ApiError('invalid_invite', { field: 'inviteCode' });
  const patientId = await context.rateLimits.limitGuess({ subject: userId, clientAddress }, () =>
    findInvitingPatientId(context.pool, inviteCode)
  );
  if (!patientId) throw invalidInviteError;

  return runPatientTransaction(context, patientId, async ({ database, announceChange, emit }) => {
    await applyUserPatch(database, userId, { role: 'family' });
    await requireUnlinked(database, userId);
    const link = await activateLink(database, inviteCode, userId, relationship);
    if (!link) throw invalidInviteError;

    // Messages from before the link are history, not unread.
    await advanceThreadPosition(database, patientId, userId, new Date().toISOString());
    await queueNotice(database, 'familyLinked', patientId, link.id);
    emit('family:linked', { familyName: link.familyName ?? relationship });
    announceChange('family');
    return link;
  });
}
