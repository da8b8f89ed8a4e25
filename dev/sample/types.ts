import type {
  CareRecordInput,
  LabTest,
  PlannedExchange,
  ProfileInput,
  RecordInputByKind,
  Role,
  UserPatch,
  VitalField,
} from '@cleartide/core';

export type VitalValues = Partial<Record<VitalField, number>>;

export interface SampleCareRecord extends Partial<CareRecordInput> {
  type: CareRecordInput['type'];
  daysAgo: number;
  unread?: true;
}

export interface SamplePrescription extends SampleCareRecord {
  type: 'prescription';
  exchanges: PlannedExchange[];
}

export interface SampleMessage {
  hoursAgo: number;
  senderRole: Role;
  text: string;
  unread?: true;
}

export interface LabPanel {
  daysAgo: number;
  /** Results, in base units, that replace the generated ones. */
  values?: Partial<Record<LabTest, number>>;
  hasPhoto?: true;
}

/** A patient, and how their history departs from routine readings that raise no alert. */
export interface SamplePatient {
  email: string;
  profile: Omit<ProfileInput, 'clinicCode' | 'timeZone'>;
  preferences?: UserPatch;
  hasDiabetes?: true;
  machineSerial?: string;
  relative?: { email: string; displayName: string; relationship: string };
  /** Oldest first. The default is the standard prescription of the modality. */
  prescriptions?: SamplePrescription[];
  careRecords?: SampleCareRecord[];
  /** Oldest first. */
  messages?: SampleMessage[];
  labPanels?: LabPanel[];
  /** Keyed by the number of mornings before the latest one. */
  vitalOverrides?: Record<number, VitalValues>;
  latestExchangeOverrides?: Partial<RecordInputByKind['exchanges']>;
  hadNegativeUfYesterday?: true;
  /** The days, in days ago, without vitals or exchanges. */
  missedDaysAgo?: number[];
  /** How many of the latest nights the machine did not upload. */
  missedUploadCount?: number;
}
