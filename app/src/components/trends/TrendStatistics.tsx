import type { Formatter, Trend } from '@cleartide/core';
import { View } from 'react-native';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import type { AppTranslate } from '../../i18n/i18n';
import { getReferenceLineTone, getSeriesTone } from '../../theme/chart';
import { Row, Text } from '../ui';

export function listTrendStatistics(
  { measure, labUnit, statistics }: Trend,
  formatter: Formatter,
  t: AppTranslate
) {
  if (!statistics) return [];
  const formatValue = (value: number) => formatter.formatValue(measure, value, labUnit);
  return [
    { label: t('trend.latest'), value: formatValue(statistics.latest) },
    { label: t('trend.average'), value: formatValue(statistics.average) },
    {
      label: t('trend.range'),
      value: t('trend.rangeValue', {
        min: formatValue(statistics.min),
        max: formatValue(statistics.max),
      }),
    },
  ];
}

/** States a trend's latest value, average, range and limits in text. */
export function TrendStatistics({ trend, isNamed }: { trend: Trend; isNamed: boolean }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { measure, labUnit, referenceLines } = trend;
  return (
    <View className="gap-1.5 border-t border-hairline pt-3">
      {isNamed && (
        <Text variant="strong" tone={getSeriesTone(measure)}>
          {t(`measure.${measure}`)}
        </Text>
      )}
      <Row isSpread>
        {listTrendStatistics(trend, formatter, t).map(({ label, value }) => (
          <View key={label} accessible className="max-w-full">
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text variant="heading">{value}</Text>
          </View>
        ))}
      </Row>
      <Row isSpread>
        {referenceLines.map(({ kind, value }) => (
          <Text key={kind} variant="caption" tone={getReferenceLineTone(measure, kind)}>
            {t(`trend.line.${kind}`, { value: formatter.formatValue(measure, value, labUnit) })}
          </Text>
        ))}
      </Row>
    </View>
  );
}
