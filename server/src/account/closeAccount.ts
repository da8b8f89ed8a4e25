import { endUserSessions } from '../auth/authService';
import type { ServerContext } from '../context';
import { revokeLinksOfUser } from '../family/familyQueries';
import { endPatientMachineLink } from '../machines/machineQueries';
import { runPatientTransaction } from '../patients/patientTransaction';
import { closeUser, selectUser } from './accountQueries';

/** Ends sign-in, family access, machine uploads and notices. The clinic keeps its clinical record. */
export async function closeAccount(context: ServerContext, userId: string): Promise<void> {
  const { patientId } = await selectUser(context.pool, userId);
  if (patientId) {
    await runPatientTransaction(context, patientId, async ({ database, announceChange }) => {
      await closeUser(database, userId);
      await revokeLinksOfUser(database, userId);
      await endPatientMachineLink(database, userId);
      announceChange('family');
    });
  } else {
    await closeUser(context.pool, userId);
  }
  await endUserSessions(context, userId);
}
