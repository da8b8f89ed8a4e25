import { CARE_RECORD_TYPES, type CareRecordType } from '@cleartide/core';
import { useState } from 'react';
import { CareRecordCard } from '../../components/care/CareRecordCard';
import { EmptyState, FilterChips, List, Screen } from '../../components/ui';
import { useCareRecords } from '../../hooks/queries/useCareRecords';
import { useTranslate } from '../../i18n/hooks';
import { ClipboardListIcon } from '../../theme/icons';

export function CareScreen() {
  const t = useTranslate();
  const { careRecords, currentPrescription, query } = useCareRecords();
  const [typeFilter, setTypeFilter] = useState<CareRecordType | null>(null);
  const filterOptions = [
    { value: null, label: t('common.all') },
    ...CARE_RECORD_TYPES.map((value) => ({ value, label: t(`careType.${value}`) })),
  ];
  const records = careRecords
    .filter(({ type }) => typeFilter === null || type === typeFilter)
    .sort(
      (first, second) =>
        Number(second === currentPrescription) - Number(first === currentPrescription)
    );
  const hasRecords = careRecords.length > 0;

  return (
    <Screen>
      <List
        items={records}
        query={query}
        header={
          hasRecords && (
            <FilterChips
              label={t('care.filter')}
              options={filterOptions}
              value={typeFilter}
              onChange={setTypeFilter}
            />
          )
        }
        keyExtractor={({ id }) => id}
        renderItem={(record) => (
          <CareRecordCard record={record} isCurrentPrescription={record === currentPrescription} />
        )}
        emptyState={
          <EmptyState
            icon={ClipboardListIcon}
            title={t(hasRecords ? 'care.emptyFilter' : 'care.empty')}
            message={t('care.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
