import {
  getPrintedStrength,
  GLUCOSE_STRENGTHS,
  UNIT_OPTIONS,
  type Quantity,
} from '@cleartide/core';
import { ChoiceButtons, Field, RadioList, ScrollScreen, Text } from '../../components/ui';
import { useAccount } from '../../hooks/contexts';
import { useFormatter, useTranslate } from '../../i18n/hooks';

const QUANTITIES: Quantity[] = ['weight', 'temperature', 'glucose'];

export function UnitsScreen() {
  const t = useTranslate();
  const { units, formatNumber } = useFormatter();
  const { outbox } = useAccount();
  const bagOptions = UNIT_OPTIONS.bagLabels.map((value) => ({
    value,
    label: GLUCOSE_STRENGTHS.map(
      (strength) => `${formatNumber(getPrintedStrength(strength, value))}%`
    ).join(' · '),
    description: t(`units.bagLabels.${value}`),
  }));

  return (
    <ScrollScreen title={t('units.title')}>
      {QUANTITIES.map((quantity) => (
        <Field key={quantity} label={t(`measure.${quantity}`)}>
          <ChoiceButtons
            label={t(`measure.${quantity}`)}
            options={UNIT_OPTIONS[quantity].map((value) => ({ value, label: value }))}
            value={units[quantity]}
            onChange={(unit) => outbox.add('settings', { units: { [quantity]: unit } })}
          />
        </Field>
      ))}
      <Field label={t('units.bags')}>
        <RadioList
          label={t('units.bags')}
          options={bagOptions}
          value={units.bagLabels}
          onChange={(bagLabels) => outbox.add('settings', { units: { bagLabels } })}
        />
      </Field>
      <Text tone="muted">{t('units.note')}</Text>
    </ScrollScreen>
  );
}
