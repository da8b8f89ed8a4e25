import type { UserPatch } from '@cleartide/core';
import type { PoolClient } from 'pg';
import { ApiError } from '../http/errors';
import { lockUserForRole, updateUser } from './accountQueries';

/** Updates a user within a transaction. The role is fixed once a profile or family link exists. */
export async function applyUserPatch(connection: PoolClient, userId: string, patch: UserPatch) {
  if (patch.role && !(await lockUserForRole(connection, userId, patch.role))) {
    throw new ApiError('role_fixed', { field: 'role' });
  }
  await updateUser(connection, userId, patch);
}
