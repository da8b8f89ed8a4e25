import { RECORD_KINDS } from '@cleartide/core';
import { colors } from '@cleartide/core/tokens';
import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useTextLayout } from '../../hooks/useTextLayout';
import { useTranslate } from '../../i18n/hooks';
import { TONES } from '../../theme/tones';
import { RECORD_KIND_UI } from '../records/recordKindUi';
import { Text } from '../ui';

/** Docked below Home's content, so that an exchange is always one tap away, whatever else is shown. */
export function QuickActions() {
  const t = useTranslate();
  const navigation = useNavigation();
  const { isNarrow } = useTextLayout();
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-hairline px-gutter py-3">
      {RECORD_KINDS.map((kind) => {
        const { icon: ActionIcon, tone, entryScreen } = RECORD_KIND_UI[kind];
        const isMain = kind === 'exchanges';
        return (
          <Pressable
            key={kind}
            role="button"
            onPress={() => navigation.navigate(entryScreen)}
            className={`min-h-control max-w-full grow items-center justify-center gap-1 rounded-card border px-1.5 py-2.5 active:opacity-70 ${isMain ? 'border-primary bg-primary' : TONES[tone].surface}`}
          >
            {!isNarrow && <ActionIcon size={24} color={isMain ? colors.page : TONES[tone].color} />}
            <Text variant="strong" tone={isMain ? 'inverse' : 'neutral'}>
              {t(`records.quickAdd.${kind}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
