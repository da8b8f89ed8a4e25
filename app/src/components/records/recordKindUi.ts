import { DropletIcon, FlaskConicalIcon, HeartPulseIcon } from '../../theme/icons';

export const RECORD_KIND_UI = {
  vitals: { icon: HeartPulseIcon, tone: 'accent', entryScreen: 'VitalsEntry' },
  exchanges: { icon: DropletIcon, tone: 'primary', entryScreen: 'ExchangeEntry' },
  labs: { icon: FlaskConicalIcon, tone: 'good', entryScreen: 'LabEntry' },
} as const;
