import { useState, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { ChevronDownIcon, ChevronUpIcon } from '../../theme/icons';
import { TONES, type Tone } from '../../theme/tones';
import { Text } from './Text';

interface CollapsibleProps extends PropsWithChildren {
  title: string;
  tone: Tone;
  isInitiallyOpen: boolean;
}

export function Collapsible({ title, tone, isInitiallyOpen, children }: CollapsibleProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const ChevronIcon = isOpen ? ChevronUpIcon : ChevronDownIcon;
  return (
    <View className={`rounded-card border ${TONES[tone].surface}`}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-control flex-row items-center gap-3 px-4 py-3 active:opacity-70"
      >
        <Text variant="strong" tone={tone} className="flex-1">
          {title}
        </Text>
        <ChevronIcon size={20} color={TONES[tone].color} />
      </Pressable>
      {isOpen && <View className="gap-3 px-4 pb-4">{children}</View>}
    </View>
  );
}
