import { randomUUID } from 'node:crypto';
import {
  alertSchema,
  articleSchema,
  careRecordSchema,
  consultMessageSchema,
  DEFAULT_UNITS,
  drugLabelSchema,
  familyLinkSchema,
  patientProfileSchema,
  userSchema,
} from '@cleartide/core';
import dayjs from 'dayjs';
import { buildLabResult, buildSession, buildVitalRecord } from '../../../core/test/builders';
import { buildProfile } from '../../../test/support/inputs';

// Fixtures are parsed with the schemas of the server's replies, so they cannot drift from the API.

export const TODAY = '2026-06-10';
/** Every test starts at 09:30 in the time zone of the process. */
export const NOW = dayjs(`${TODAY}T09:30`);

const measuredAt = dayjs(`${TODAY}T07:05`).format();
const createdAt = dayjs(measuredAt).toISOString();

export const vitals = buildVitalRecord(measuredAt, {
  systolic: 128,
  diastolic: 82,
  weightKg: 60.4,
});
export const exchange = buildSession(measuredAt, { notes: null });
export const lab = buildLabResult(TODAY);
const { patientId } = vitals;

export const patient = userSchema.parse({
  id: patientId,
  role: 'patient',
  email: 'ann@example.org',
  phone: null,
  displayName: 'Ann Lee',
  language: 'en',
  units: DEFAULT_UNITS,
  notices: { urgentAlerts: true, otherAlerts: true, messages: true },
  createdAt,
  patientId,
  familyLinkId: null,
  accessRemoved: false,
});

export const relative = {
  ...patient,
  id: randomUUID(),
  role: 'family',
  email: 'ben@example.org',
  displayName: 'Ben Lee',
  familyLinkId: randomUUID(),
};

export const newUser = { ...patient, role: null, displayName: '', patientId: null };

export function buildCredentials(user) {
  return { accessToken: 'access-token', refreshToken: 'refresh-token', user };
}

export const profile = patientProfileSchema.parse({
  ...buildProfile(),
  userId: patientId,
  email: patient.email,
  phone: null,
  dryWeightSetBy: 'patient',
  clinicId: randomUUID(),
  careTeamId: randomUUID(),
  clinicName: 'Harbour Renal Unit',
  clinicPhone: '+12025550100',
  utcOffsetMinutes: NOW.utcOffset(),
  thresholds: [],
  machine: null,
  closed: false,
});

export const urgentAlert = alertSchema.parse({
  id: randomUUID(),
  patientId,
  metric: 'effluent',
  value: 1,
  rule: 'cloudy',
  limit: null,
  labUnit: null,
  ruleText: 'Cloudy effluent',
  urgent: true,
  sourceType: 'exchange',
  sourceId: exchange.id,
  measuredAt,
  state: 'open',
  resolution: null,
  retracted: false,
  acknowledgedAt: null,
  reviewedAt: null,
  reviewedBy: null,
  createdAt,
});

export const prescription = careRecordSchema.parse({
  id: randomUUID(),
  patientId,
  type: 'prescription',
  authorName: 'Dr Okafor',
  body: '',
  regimen: 'Three exchanges a day',
  medications: [
    { name: 'Norvasc', genericName: 'amlodipine', dose: '5 mg', frequency: 'daily', route: null },
  ],
  exchanges: ['07:00', '10:00', '18:30'].map((time) => ({ time, strengthPct: 1.5, fillMl: 2000 })),
  publishedAt: createdAt,
  withdrawnAt: null,
  hasWithdrawnSuccessor: false,
  read: true,
});

export const drugLabel = drugLabelSchema.parse({
  genericName: 'amlodipine besylate',
  route: 'oral',
  effectiveDate: '2025-01-15',
  sections: [{ key: 'indications_and_usage', text: 'Lowers blood pressure.' }],
});

export const article = articleSchema.parse({
  id: randomUUID(),
  title: 'Caring for your exit site',
  category: 'Daily care',
  bodyHtml: '<p>Wash your hands first.</p>',
  modelWritten: false,
  publishedAt: createdAt,
  updatedAt: createdAt,
  bookmarked: false,
});

export const message = consultMessageSchema.parse({
  id: randomUUID(),
  channelId: patientId,
  senderId: randomUUID(),
  senderName: 'Dr Okafor',
  senderRole: 'clinician',
  text: 'How is the exit site?',
  imageFileId: null,
  sentAt: createdAt,
  state: 'sent',
});

export const invite = familyLinkSchema.parse({
  id: randomUUID(),
  patientId,
  familyUserId: null,
  familyName: null,
  familyContact: null,
  relationship: null,
  state: 'pending',
  inviteCode: 'K7MP3X',
  codeExpiresAt: NOW.add(2, 'day').toISOString(),
});
