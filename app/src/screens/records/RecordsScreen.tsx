import { RECORD_KINDS } from '@cleartide/core';
import { View } from 'react-native';
import { RECORD_KIND_UI } from '../../components/records/recordKindUi';
import { RecordList } from '../../components/records/RecordList';
import { DialysisTrend, LabTrend, VitalsTrend } from '../../components/trends/RecordTrends';
import { IconButton, Screen, SegmentedControl } from '../../components/ui';
import { usePatient } from '../../hooks/contexts';
import { useTranslate } from '../../i18n/hooks';
import type { TabScreenProps } from '../../navigation/routes';
import { PlusIcon } from '../../theme/icons';

export function RecordsScreen({ route, navigation }: TabScreenProps<'Records'>) {
  const t = useTranslate();
  const { isPatient } = usePatient();
  const { kind = 'vitals', chart = 'pressure' } = route.params ?? {};
  const trends = {
    vitals: (
      <VitalsTrend
        chart={chart}
        onChangeChart={(newChart) => navigation.setParams({ chart: newChart })}
      />
    ),
    exchanges: <DialysisTrend />,
    labs: <LabTrend />,
  };
  return (
    <Screen>
      <View className="flex-row items-center gap-2 px-gutter pb-1 pt-4">
        <View className="flex-1">
          <SegmentedControl
            label={t('tabs.Records')}
            options={RECORD_KINDS.map((value) => ({ value, label: t(`records.kind.${value}`) }))}
            value={kind}
            onChange={(newKind) => navigation.setParams({ kind: newKind })}
          />
        </View>
        {isPatient && (
          <IconButton
            icon={PlusIcon}
            accessibilityLabel={t(`records.add.${kind}`)}
            onPress={() => navigation.navigate(RECORD_KIND_UI[kind].entryScreen)}
          />
        )}
      </View>
      <RecordList key={kind} kind={kind} trend={trends[kind]} />
    </Screen>
  );
}
