import { View } from 'react-native';
import type { Icon } from '../../theme/icons';
import { TONES, type Tone } from '../../theme/tones';

export function IconTile({
  icon: TileIcon,
  tone = 'primary',
  isLarge,
}: {
  icon: Icon;
  tone?: Tone;
  isLarge?: boolean;
}) {
  const sizeClass = isLarge ? 'h-16 w-16 rounded-card' : 'h-11 w-11 rounded-xl';
  return (
    <View className={`items-center justify-center ${sizeClass} ${TONES[tone].tint}`}>
      <TileIcon size={isLarge ? 32 : 22} color={TONES[tone].color} />
    </View>
  );
}
