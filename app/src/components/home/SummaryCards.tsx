import { addDays, type PatientSummary, type VitalChart } from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { usePatient } from '../../hooks/contexts';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { DropletIcon, HeartPulseIcon, WeightIcon, type Icon } from '../../theme/icons';
import { TONES, type Tone } from '../../theme/tones';
import { Card, Columns, HeroCard, Text } from '../ui';

function ReadingLabel({ label, icon: LabelIcon, tone }: { label: string; icon: Icon; tone: Tone }) {
  return (
    <View className="flex-row items-start justify-between gap-1">
      <Text variant="label" tone={tone} className="flex-1">
        {label}
      </Text>
      <LabelIcon size={20} color={TONES[tone].color} />
    </View>
  );
}

export function UfCard({ summary }: { summary: PatientSummary }) {
  const t = useTranslate();
  const { formatValue, formatUf, formatDay } = useFormatter();
  const navigation = useNavigation();
  const { today, profile } = usePatient();
  const { todaySessionCount, previousUf } = summary;
  // A night counts on the day on which it started, so on APD today usually has no sessions.
  const isLastNight =
    profile.modality === 'APD' && todaySessionCount === 0 && previousUf?.day === addDays(today, -1);
  const shownUfMl = isLastNight ? previousUf.ufMl : summary.todayUfMl;
  const unitText = shownUfMl
    ? t(shownUfMl > 0 ? 'uf.removed' : 'uf.retained', { amount: 'mL' })
    : 'mL';
  return (
    <HeroCard
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Records', params: { kind: 'exchanges' } })
      }
    >
      <ReadingLabel
        label={t(isLastNight ? 'home.lastNightUf' : 'home.todayUf')}
        icon={DropletIcon}
        tone="primary"
      />
      {shownUfMl === null ? (
        <Text variant="title" className="py-2">
          {t('home.nothingToday')}
        </Text>
      ) : (
        <>
          <View className="flex-row flex-wrap items-baseline">
            <Text
              variant="figure"
              tone={shownUfMl < 0 ? 'warning' : 'neutral'}
            >{`${formatValue('dailyUf', shownUfMl)} `}</Text>
            <Text variant="heading">{unitText}</Text>
          </View>
          <Text>
            {isLastNight
              ? t('home.countsOnYesterday')
              : t('home.sessionCount', { count: todaySessionCount })}
          </Text>
        </>
      )}
      {previousUf && !isLastNight && (
        <Text tone="muted">{`${formatDay(previousUf.day, today)}: ${formatUf(previousUf.ufMl)}`}</Text>
      )}
    </HeroCard>
  );
}

interface ReadingTileProps {
  chart: VitalChart;
  icon: Icon;
  tone: Tone;
  reading: { value: string; detail: string; takenAt: string } | undefined;
}

function ReadingTile({ chart, icon, tone, reading }: ReadingTileProps) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const navigation = useNavigation();
  const { today } = usePatient();
  return (
    <Card
      tone={tone}
      className="grow gap-1"
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Records', params: { kind: 'vitals', chart } })
      }
    >
      <ReadingLabel
        label={t(chart === 'pressure' ? 'home.pressure' : 'measure.weight')}
        icon={icon}
        tone={tone}
      />
      {reading ? (
        <>
          <Text variant="title">{reading.value}</Text>
          <Text variant="caption" className="grow">
            {reading.detail}
          </Text>
          <Text variant="caption" tone="muted">
            {formatDateTime(reading.takenAt, today)}
          </Text>
        </>
      ) : (
        <Text tone="muted">{t('home.noReading')}</Text>
      )}
    </Card>
  );
}

export const ReadingTiles = memo(function ReadingTiles({
  lastPressure,
  lastWeight,
}: Pick<PatientSummary, 'lastPressure' | 'lastWeight'>) {
  const { formatPressure, formatMeasurement, formatWeightDifference, getUnit } = useFormatter();
  const { dryWeightKg } = usePatient().profile;
  const pressureReading = lastPressure && {
    value: formatPressure(lastPressure),
    detail: getUnit('systolic'),
    takenAt: lastPressure.takenAt,
  };
  const weightReading = lastWeight?.weightKg
    ? {
        value: formatMeasurement('weight', lastWeight.weightKg),
        detail: formatWeightDifference(lastWeight.weightKg, dryWeightKg),
        takenAt: lastWeight.takenAt,
      }
    : undefined;
  return (
    <Columns>
      <ReadingTile chart="pressure" icon={HeartPulseIcon} tone="accent" reading={pressureReading} />
      <ReadingTile chart="weight" icon={WeightIcon} tone="good" reading={weightReading} />
    </Columns>
  );
});
