import type { Role } from '@cleartide/core';

/**
 * What each action requires. Anything not listed is denied.
 * - `patient` scope: the caller is that patient, an active relative, or staff of their clinic.
 * - `clinic` scope: the caller belongs to a clinic, and reaches that clinic's data only.
 */
export const POLICY = {
  public: { scope: 'public' },
  ingest: { scope: 'ingest' },
  manageAccount: { scope: 'account', roles: [null, 'patient', 'family', 'clinician'] },
  manageOwnData: { scope: 'account', roles: [null, 'patient', 'family'] },
  createProfile: { scope: 'account', roles: [null, 'patient'] },
  linkToPatient: { scope: 'account', roles: [null, 'family'] },
  readLibrary: { scope: 'clinic', roles: ['patient', 'family', 'clinician'] },
  manageClinic: { scope: 'clinic', roles: ['clinician'] },
  readPatient: { scope: 'patient', roles: ['patient', 'family', 'clinician'] },
  consult: { scope: 'patient', roles: ['patient', 'family', 'clinician'] },
  endFamilyLink: { scope: 'patient', roles: ['patient', 'family'] },
  readFamilyLinks: { scope: 'patient', roles: ['patient', 'clinician'] },
  actAsPatient: { scope: 'patient', roles: ['patient'] },
  managePatient: { scope: 'patient', roles: ['clinician'] },
} as const satisfies Record<string, { scope: keyof GrantByScope; roles?: (Role | null)[] }>;

export type Action = keyof typeof POLICY;

export interface Actor {
  userId: string;
  sessionId: string;
  role: Role | null;
}

interface GrantByScope {
  public: object;
  ingest: { clinicId: string };
  account: { actor: Actor };
  clinic: { actor: Actor; clinicId: string };
  patient: { actor: Actor; clinicId: string; patientId: string };
}

/** What the access check established about the caller. */
export type Grant<GrantedAction extends Action> =
  GrantByScope[(typeof POLICY)[GrantedAction]['scope']];
export type PartialGrant = Partial<GrantByScope['patient']>;
