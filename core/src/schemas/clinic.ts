import { z } from 'zod';
import { clinicPhoneSchema, emailSchema } from './contact';
import { dateTimeSchema } from './dates';
import { idSchema, nameSchema } from './primitives';

export const clinicInputSchema = z.object({ name: nameSchema, phone: clinicPhoneSchema });

export const clinicSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string(),
  joinCode: z.string(),
});

export const staffInputSchema = z.object({ displayName: nameSchema, email: emailSchema });

export const staffMemberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string(),
  createdAt: dateTimeSchema,
});

export const auditEntrySchema = z.object({
  id: idSchema,
  staffId: idSchema,
  staffName: z.string(),
  patientId: idSchema.nullable().describe('null for a list of patients or a clinic setting.'),
  patientName: z.string().nullable(),
  action: z.enum(['viewed', 'changed']),
  description: z.string(),
  createdAt: dateTimeSchema,
});

export type ClinicInput = z.output<typeof clinicInputSchema>;
export type Clinic = z.output<typeof clinicSchema>;
export type StaffInput = z.output<typeof staffInputSchema>;
export type StaffMember = z.output<typeof staffMemberSchema>;
export type AuditEntry = z.output<typeof auditEntrySchema>;
