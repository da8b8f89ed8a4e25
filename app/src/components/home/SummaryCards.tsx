import type { PatientSummary, VitalChart } from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePatient } from '../../hooks/contexts';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { DropletIcon, HeartPulseIcon, WeightIcon, type Icon } from '../../theme/icons';
import { TONES, type Tone } from '../../theme/tones';
import { Card, Columns, HeroCard, Text } from '../ui';

function FigureLabel({ label, icon: LabelIcon, tone }: { label: string; icon: Icon; tone: Tone }) {
  return (
    <View className="flex-row items-start justify-between gap-1">
      <Text variant="label" tone={tone} className="flex-1">
        {label}
      </Text>
      <LabelIcon size={20} color={TONES[tone].color} />
    </View>
  );
}

function TodayUfCard({ summary }: { summary: PatientSummary }) {
  const t = useTranslate();
  const { formatValue, formatUf, formatDay } = useFormatter();
  const navigation = useNavigation();
  const { today } = usePatient();
  const { todayUfMl, todaySessionCount, previousUf } = summary;
  const unitText = todayUfMl
    ? t(todayUfMl > 0 ? 'uf.removed' : 'uf.retained', { amount: 'mL' })
    : 'mL';
  return (
    <HeroCard
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Records', params: { kind: 'exchanges' } })
      }
    >
      <FigureLabel label={t('home.todayUf')} icon={DropletIcon} tone="primary" />
      {todayUfMl === null ? (
        <Text variant="title" className="py-2">
          {t('home.nothingToday')}
        </Text>
      ) : (
        <>
          <View className="flex-row flex-wrap items-baseline">
            <Text
              variant="figure"
              tone={todayUfMl < 0 ? 'warning' : 'neutral'}
            >{`${formatValue('dailyUf', todayUfMl)} `}</Text>
            <Text variant="heading">{unitText}</Text>
          </View>
          <Text>{t('home.sessionCount', { count: todaySessionCount })}</Text>
        </>
      )}
      {previousUf && (
        <Text tone="muted">{`${formatDay(previousUf.day, today)}: ${formatUf(previousUf.ufMl)}`}</Text>
      )}
    </HeroCard>
  );
}

interface FigureTileProps {
  chart: VitalChart;
  icon: Icon;
  tone: Tone;
  reading: { value: string; detail: string; takenAt: string } | undefined;
}

function FigureTile({ chart, icon, tone, reading }: FigureTileProps) {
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
      <FigureLabel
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

export function SummaryCards({ summary }: { summary: PatientSummary }) {
  const { formatPressure, formatMeasurement, formatWeightDifference, getUnit } = useFormatter();
  const { dryWeightKg } = usePatient().profile;
  const { lastPressure, lastWeight } = summary;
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
    <>
      <TodayUfCard summary={summary} />
      <Columns>
        <FigureTile
          chart="pressure"
          icon={HeartPulseIcon}
          tone="accent"
          reading={pressureReading}
        />
        <FigureTile chart="weight" icon={WeightIcon} tone="good" reading={weightReading} />
      </Columns>
    </>
  );
}
