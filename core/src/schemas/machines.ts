import { z } from 'zod';
import { dateTimeSchema, pastDateTimeSchema } from './dates';
import { createIntegerRangeSchema, createRequiredTextSchema, idSchema } from './primitives';
import { exchangeShape } from './records';

/** Serials are compared without regard to case, and shown as the clinic typed them. */
const machineSerialSchema = createRequiredTextSchema(64).normalize('NFKC');

export const deviceLinkSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  machineSerial: z.string(),
  since: dateTimeSchema,
  lastUploadAt: dateTimeSchema.nullable(),
});

export const machineLinkInputSchema = z.object({
  machineSerial: machineSerialSchema,
  since: pastDateTimeSchema.nullish(),
});

const nightVolumeSchema = createIntegerRangeSchema(0, 30_000);

export const machineSessionInputSchema = z.object({
  machineSerial: machineSerialSchema,
  startedAt: pastDateTimeSchema,
  fillMl: nightVolumeSchema,
  drainMl: nightVolumeSchema,
  strengthPct: exchangeShape.strengthPct.nullable().default(null),
  effluent: exchangeShape.effluent.nullable().default(null),
});

export type DeviceLink = z.output<typeof deviceLinkSchema>;
export type MachineLinkInput = z.output<typeof machineLinkInputSchema>;
export type MachineSessionInput = z.output<typeof machineSessionInputSchema>;
