import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { CountBadge, Text } from '../components/ui';
import { useCareRecords } from '../hooks/queries/useCareRecords';
import { useUnreadCount } from '../hooks/queries/useMessages';
import { useTextLayout } from '../hooks/useTextLayout';
import { useTranslate } from '../i18n/hooks';
import {
  BookOpenIcon,
  ChartLineIcon,
  ClipboardListIcon,
  HouseIcon,
  MessageCircleIcon,
  UserIcon,
  type Icon,
} from '../theme/icons';
import { TONES } from '../theme/tones';
import type { TabParams } from './routes';

/** iOS has no tab trait, so VoiceOver would not say that a tab can be tapped. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_ICONS: Record<keyof TabParams, Icon> = {
  Home: HouseIcon,
  Records: ChartLineIcon,
  Care: ClipboardListIcon,
  Consult: MessageCircleIcon,
  Articles: BookOpenIcon,
  Me: UserIcon,
};

interface TabProps {
  name: keyof TabParams;
  isActive: boolean;
  unreadCount: number;
  navigation: BottomTabBarProps['navigation'];
}

/** With large text the tabs drop their icons and take two rows, so that every label stays whole. */
const Tab = memo(function Tab({ name, isActive, unreadCount, navigation }: TabProps) {
  const t = useTranslate();
  const { isNarrow } = useTextLayout();
  const TabIcon = TAB_ICONS[name];
  const tone = isActive ? 'primary' : 'muted';
  const label = t(`tabs.${name}`);
  return (
    <Pressable
      role={TAB_ROLE}
      aria-selected={isActive}
      aria-label={unreadCount > 0 ? t('tabs.withUnread', { label, unreadCount }) : label}
      onPress={() => navigation.navigate(name, undefined, { merge: true })}
      className={`min-h-target grow items-center justify-center gap-1 border-b-2 py-2 active:opacity-70 ${isNarrow ? 'min-w-[30%]' : 'min-w-[15.5%]'} ${isActive ? 'border-primary' : 'border-transparent'}`}
    >
      {!isNarrow && <TabIcon size={24} color={TONES[tone].color} />}
      <Text variant="tab" tone={tone}>
        {label}
      </Text>
      <CountBadge count={unreadCount} className="right-1.5 top-0.5" />
    </Pressable>
  );
});

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const unreadCounts: Record<string, number> = {
    Care: useCareRecords().careRecords.filter(({ read }) => !read).length,
    Consult: useUnreadCount(),
  };
  return (
    <View role="tablist" className="flex-row flex-wrap border-b border-hairline bg-page px-1">
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as keyof TabParams}
          isActive={index === state.index}
          unreadCount={unreadCounts[name] ?? 0}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
