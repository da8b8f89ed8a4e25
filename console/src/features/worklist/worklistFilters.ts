import type { PatientOverview, WorklistReason } from '@cleartide/core';
import {
  ClockAlert,
  Droplets,
  MessageCircle,
  Siren,
  TriangleAlert,
  type LucideIcon,
} from 'lucide-react';
import type { Tone } from '../../components/Badge';

type ReasonType = WorklistReason['type'];

export interface WorklistFilter {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  reasonTypes: ReasonType[];
}

export const WORKLIST_FILTERS: WorklistFilter[] = [
  { label: 'Urgent', icon: Siren, tone: 'urgent', reasonTypes: ['urgentAlert'] },
  { label: 'Other alerts', icon: TriangleAlert, tone: 'warning', reasonTypes: ['alert'] },
  {
    label: 'Awaiting reply',
    icon: MessageCircle,
    tone: 'primary',
    reasonTypes: ['unansweredMessage'],
  },
  { label: 'Negative UF', icon: Droplets, tone: 'accent', reasonTypes: ['negativeUf'] },
  {
    label: 'No recent data',
    icon: ClockAlert,
    tone: 'neutral',
    reasonTypes: ['noRecords', 'noUploads'],
  },
];

export function hasReason({ reasons }: PatientOverview, reasonTypes: ReasonType[]): boolean {
  return reasons.some(({ type }) => reasonTypes.includes(type));
}
