import {
  findCurrentPrescription,
  getLocalDay,
  type Alert,
  type CareRecord,
  type DayRange,
  type PatientProfile,
  type PatientRecords,
} from '@cleartide/core';
import { selectAlertPage } from '../alerts/alertQueries';
import { selectCareRecordPage } from '../care/careQueries';
import { selectProfile } from '../patients/patientQueries';
import { formatInZone } from '../patients/timeZones';
import { loadRecords, type DownloadSource } from './download';

export interface ReportData {
  range: DayRange;
  /** The current time on the patient's clock. */
  createdAt: string;
  profile: PatientProfile;
  records: PatientRecords;
  /** The alerts whose reading was taken within `range`, oldest reading first. */
  alerts: Alert[];
  /** The one in force now, whatever `range` is. */
  prescription: CareRecord | undefined;
}

export async function loadReportData(
  source: DownloadSource,
  patientId: string,
  range: DayRange
): Promise<ReportData> {
  const { database, actor, collectItems } = source;
  const profile = await selectProfile(database, patientId);
  const alerts = await collectItems((query) => selectAlertPage(database, patientId, query, false));
  const careRecords = await collectItems((query) =>
    selectCareRecordPage(database, patientId, actor, query)
  );
  return {
    range,
    createdAt: formatInZone(profile.timeZone, Date.now()),
    profile,
    records: await loadRecords(source, patientId, range),
    alerts: alerts
      .filter(({ measuredAt }) => measuredAt >= range.from && getLocalDay(measuredAt) <= range.to)
      .sort((first, second) => Date.parse(first.measuredAt) - Date.parse(second.measuredAt)),
    prescription: findCurrentPrescription(careRecords),
  };
}
