import type { PatientProfile, User } from '@cleartide/core';
import type { Account } from '../services/account/openAccount';
import type { AppServices } from '../services/appServices';
import { createRequiredContext } from './createRequiredContext';

/** The patient whose data is on screen, and the signed-in user. */
interface PatientScope {
  user: User;
  profile: PatientProfile;
  /** `false` for a relative, who can only read. */
  isPatient: boolean;
  /** The patient's current UTC offset and local day. */
  offsetMinutes: number;
  today: string;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
export const [PatientContext, usePatient] = createRequiredContext<PatientScope>('PatientContext');
