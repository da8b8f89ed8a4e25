import {
  computeUf,
  GLUCOSE_STRENGTHS,
  OTHER_STRENGTHS,
  parseTypedNumber,
  type BagStrength,
  type Effluent,
} from '@cleartide/core';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { EffluentCallout } from '../alerts/EffluentCallout';
import { Card, ChoiceButtons, Field, Row, Text } from '../ui';

const OTHER_BAG = 'other';

export function LiveUf() {
  const t = useTranslate();
  const { formatUf } = useFormatter();
  const fill = parseTypedNumber(String(useWatch({ name: 'fillMl' })), 'millilitres');
  const drain = parseTypedNumber(String(useWatch({ name: 'drainMl' })), 'millilitres');
  const ufMl =
    'value' in fill && 'value' in drain
      ? computeUf({ fillMl: fill.value, drainMl: drain.value })
      : undefined;
  const ufText = ufMl === undefined ? undefined : formatUf(ufMl);
  useAnnouncement(ufText);
  const tone = ufMl !== undefined && ufMl < 0 ? 'warning' : 'primary';
  return (
    <Card tone={tone} className="gap-0.5 py-3">
      <Row isSpread>
        <Text variant="label" tone={tone}>
          {t('exchange.uf')}
        </Text>
        <Text variant="heading" aria-live="polite">
          {ufText ?? '–'}
        </Text>
      </Row>
      <Text variant="caption" tone="muted">
        {t('exchange.fillHint')}
      </Text>
    </Card>
  );
}

/** Gives the advice as soon as cloudy or bloody is chosen, without waiting for the server's alert. */
export function EffluentAdvice() {
  const effluent = useWatch({ name: 'effluent' }) as Effluent | undefined;
  const isConnected = useConnectionStatus() === 'connected';
  const isUrgent = effluent === 'cloudy' || effluent === 'bloody';
  // The keyboard would cover the advice.
  useEffect(() => (isUrgent ? Keyboard.dismiss() : undefined), [isUrgent]);
  if (!isUrgent) return null;
  return <EffluentCallout effluent={effluent} isUnsent={!isConnected} />;
}

export function BagField({ hint }: { hint: string | undefined }) {
  const t = useTranslate();
  const { formatBag } = useFormatter();
  const { field, fieldState } = useController({ name: 'strengthPct' });
  // null means that "Other bag" is chosen but its kind is not.
  const strength = field.value as BagStrength | null | undefined;
  const isOtherBag = strength === null || OTHER_STRENGTHS.some((other) => other === strength);
  const listOptions = (strengths: readonly BagStrength[]) =>
    strengths.map((value) => ({ value, label: formatBag(value) }));

  function chooseBag(choice: BagStrength | typeof OTHER_BAG) {
    if (choice === OTHER_BAG && isOtherBag) return;
    field.onChange(choice === OTHER_BAG ? null : choice);
  }

  return (
    <Field label={t('exchange.drainedBag')} hint={hint} error={fieldState.error?.message}>
      <ChoiceButtons<BagStrength | typeof OTHER_BAG>
        label={t('exchange.bag')}
        options={[
          ...listOptions(GLUCOSE_STRENGTHS),
          { value: OTHER_BAG, label: t('exchange.otherBag') },
        ]}
        value={isOtherBag ? OTHER_BAG : strength}
        onChange={chooseBag}
      />
      {isOtherBag && (
        <ChoiceButtons
          label={t('exchange.otherBag')}
          options={listOptions(OTHER_STRENGTHS)}
          value={strength ?? undefined}
          onChange={field.onChange}
        />
      )}
    </Field>
  );
}
