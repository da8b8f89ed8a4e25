import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePatient } from '../../hooks/contexts';
import { usePatientClockTime } from '../../hooks/useNowMs';
import { useTranslate } from '../../i18n/hooks';
import { BellIcon } from '../../theme/icons';
import { Heading, IconButton, Text } from '../ui';

function getDayPeriod(clockTime: string) {
  if (clockTime < '04:00' || clockTime >= '18:00') return 'evening';
  return clockTime < '12:00' ? 'morning' : 'afternoon';
}

export function HomeHeader({ alertCount }: { alertCount: number }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const { profile, isPatient } = usePatient();
  const clockTime = usePatientClockTime();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text tone="muted">
          {isPatient ? t(`home.greeting.${getDayPeriod(clockTime)}`) : t('home.following')}
        </Text>
        <Heading variant="title" numberOfLines={2}>
          {profile.displayName}
        </Heading>
      </View>
      <IconButton
        icon={BellIcon}
        count={alertCount}
        accessibilityLabel={t('home.alertsButton', { openCount: alertCount })}
        onPress={() => navigation.navigate('Alerts')}
      />
    </View>
  );
}
