import {
  getLocalDay,
  getRecordTime,
  sumUfByDay,
  type PatientRecord,
  type RecordKind,
} from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePatient } from '../../hooks/contexts';
import { useRecords } from '../../hooks/queries/useRecords';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { Button, EmptyState, Heading, List, Row, Text } from '../ui';
import { RECORD_KIND_UI } from './recordKindUi';
import { RecordRow } from './RecordRow';

type DayItem = { id: string; day: string; totalUfMl: number | undefined };

/** Puts a heading before each day's records. A day that is only partly loaded gets no total. */
function groupByDay(
  records: PatientRecord[],
  isOldestDayPartial: boolean
): (DayItem | PatientRecord)[] {
  const totals = sumUfByDay(records.filter((record) => 'startedAt' in record));
  const days = records.map((record) => getLocalDay(getRecordTime(record)));
  if (isOldestDayPartial) totals.delete(days.at(-1) ?? '');
  return records.flatMap((record, index) => {
    const day = days[index] ?? '';
    return day === days[index - 1]
      ? [record]
      : [{ id: day, day, totalUfMl: totals.get(day) }, record];
  });
}

function DayHeading({ day, totalUfMl }: DayItem) {
  const t = useTranslate();
  const { formatDay, formatMeasurement } = useFormatter();
  const { today } = usePatient();
  return (
    <View className="px-1 pt-3">
      <Row isSpread>
        <Heading variant="strong">{formatDay(day, today)}</Heading>
        {totalUfMl !== undefined && (
          <Text variant="label" tone={totalUfMl < 0 ? 'warning' : 'muted'}>
            {t('records.dayTotal', { total: formatMeasurement('dailyUf', totalUfMl) })}
          </Text>
        )}
      </Row>
    </View>
  );
}

/** Lists the records of a kind by day. `trend` is shown above them once there are any. */
export function RecordList({ kind, trend }: { kind: RecordKind; trend: ReactNode }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const { isPatient } = usePatient();
  const { records, syncStates, query } = useRecords(kind);
  const items = useMemo(() => groupByDay(records, query.hasNextPage), [records, query.hasNextPage]);
  const { icon, entryScreen } = RECORD_KIND_UI[kind];
  return (
    <List
      items={items}
      query={query}
      header={records.length > 0 && trend}
      keyExtractor={({ id }) => id}
      getItemType={(item) => ('day' in item ? 'day' : 'record')}
      renderItem={(item) =>
        'day' in item ? (
          <DayHeading {...item} />
        ) : (
          <RecordRow kind={kind} record={item} syncState={syncStates.get(item.id)} />
        )
      }
      emptyState={
        <EmptyState icon={icon} title={t(`records.empty.${kind}`)}>
          {isPatient && (
            <Button
              label={t(`records.quickAdd.${kind}`)}
              onPress={() => navigation.navigate(entryScreen)}
            />
          )}
        </EmptyState>
      }
    />
  );
}
