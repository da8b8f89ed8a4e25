import { computePlanProgress, type DialysisSession } from '@cleartide/core';
import { usePatient } from '../../hooks/contexts';
import { useExchangePlan } from '../../hooks/queries/useCareRecords';
import { usePatientClockTime } from '../../hooks/useNowMs';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { Card, Heading, Row, StepProgress, Text } from '../ui';

/** Shows today's exchanges against the prescription. It renders nothing without an exchange list. */
export function PlanCard({ sessions }: { sessions: readonly DialysisSession[] }) {
  const t = useTranslate();
  const { formatClockTime, formatBag } = useFormatter();
  const { today } = usePatient();
  const clockTime = usePatientClockTime();
  const plan = useExchangePlan();
  if (plan.length === 0) return null;

  const { exchanges, doneCount, next } = computePlanProgress(plan, sessions, today);
  const isOverdue = next !== undefined && next.time < clockTime;
  const steps = exchanges.map(({ time, done }) => {
    const label = formatClockTime(time);
    return {
      label,
      isDone: done,
      accessibilityLabel: t(done ? 'plan.stepDone' : 'plan.stepOpen', { time: label }),
    };
  });
  return (
    <Card>
      <Row isSpread>
        <Heading>{t('plan.title')}</Heading>
        <Text variant="label" tone="muted">
          {t('plan.progress', { done: doneCount, total: plan.length })}
        </Text>
      </Row>
      <StepProgress steps={steps} />
      {next ? (
        <Row isSpread>
          <Text variant="strong" tone={isOverdue ? 'warning' : 'primary'}>
            {t(isOverdue ? 'plan.dueSince' : 'plan.nextAt', { time: formatClockTime(next.time) })}
          </Text>
          <Text tone="muted">{`${formatBag(next.strengthPct)} · ${next.fillMl} mL`}</Text>
        </Row>
      ) : (
        <Text variant="strong" tone={doneCount === plan.length ? 'good' : 'muted'}>
          {t(doneCount === plan.length ? 'plan.allDone' : 'plan.noneLeft')}
        </Text>
      )}
    </Card>
  );
}
