import { randomUUID } from 'node:crypto';
import { formatOffsetDateTime } from '@cleartide/core';

let lastTimestampMs = 0;

/** Returns the current time, and a later one at every call. */
export function createTimestamp() {
  lastTimestampMs = Math.max(Date.now(), lastTimestampMs + 1);
  return new Date(lastTimestampMs).toISOString();
}

export function getTimeHoursAgo(hours) {
  return new Date(Date.now() - hours * 3_600_000).toISOString();
}

/** Returns a time zone in which it is now about noon, so that its date holds throughout a test. */
export function createMiddayClock() {
  const offsetHours = 12 - new Date().getUTCHours();
  return {
    // The sign in an Etc/GMT name is the opposite of the offset's.
    timeZone: `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`,
    getTimeHoursAgo: (hours) =>
      formatOffsetDateTime(Date.parse(getTimeHoursAgo(hours)), offsetHours * 60),
  };
}

function buildVersion() {
  return { id: randomUUID(), updatedAt: createTimestamp() };
}

export function buildVitals(fields = { pulse: 70 }) {
  return { ...buildVersion(), takenAt: createTimestamp(), ...fields };
}

export function buildExchange(fields) {
  const defaults = { strengthPct: 1.5, fillMl: 2000, drainMl: 2150, effluent: 'clear' };
  return { ...buildVersion(), startedAt: createTimestamp(), ...defaults, ...fields };
}

export function buildLab(fields) {
  return {
    ...buildVersion(),
    sampledOn: '2026-03-10',
    test: 'potassium',
    value: 4.5,
    unit: 'mmol/L',
    ...fields,
  };
}

export function buildProfile(clinicCode, fields) {
  return {
    displayName: 'Ann Lee',
    birthDate: '1956-04-12',
    sex: 'female',
    modality: 'CAPD',
    dialysisStart: '2024-02-01',
    dryWeightKg: 60,
    timeZone: 'UTC',
    clinicCode,
    ...fields,
  };
}

export function createEmailAddress() {
  return `user-${randomUUID()}@example.org`;
}
