import type { Formatter } from '../formatter';
import type { Alert } from '../schemas/alerts';
import { getLocalDay } from '../time';

export interface AlertDescription {
  /** "High weight" */
  title: string;
  /** "62.5 kg"; `null` for effluent, whose title says it all. */
  value: string | null;
  /** "Above the limit of 62 kg" */
  rule: string;
}

type AlertFacts = Pick<Alert, 'metric' | 'rule' | 'value' | 'limit' | 'measuredAt'> & {
  labUnit?: string | null;
};

/** Words an alert. `today` is the patient's current local day. */
export function describeAlert(
  alert: AlertFacts,
  today: string,
  { translate, formatMeasurement }: Formatter
): AlertDescription {
  const { metric, rule, limit } = alert;
  if (metric === 'effluent' || limit === null) {
    const title = translate(rule === 'cloudy' ? 'alert.cloudy' : 'alert.bloody');
    return { title, value: null, rule: translate('alert.effluentRule') };
  }

  const labUnit = alert.labUnit ?? undefined;
  const amount = formatMeasurement(metric, alert.value, labUnit);
  const isPartDay = metric === 'dailyUf' && getLocalDay(alert.measuredAt) >= today;
  const highRuleKey = metric === 'temperature' ? 'alert.atOrAboveLimit' : 'alert.aboveLimit';
  return {
    title: translate(rule === 'high' ? 'alert.high' : 'alert.low', {
      name: translate(`measure.${metric}`),
    }),
    value: isPartDay ? translate('alert.soFarToday', { amount }) : amount,
    rule: translate(rule === 'high' ? highRuleKey : 'alert.belowLimit', {
      limit: formatMeasurement(metric, limit, labUnit),
    }),
  };
}
