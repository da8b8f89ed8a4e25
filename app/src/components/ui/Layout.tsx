import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTextLayout } from '../../hooks/useTextLayout';

/** Equal columns, which stack when the text is too large for them. */
export function Columns({ children }: PropsWithChildren) {
  const { isNarrow } = useTextLayout();
  return (
    <View className={isNarrow ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(children, (child) => (
        <View className={isNarrow ? 'flex-none' : 'flex-1'}>{child}</View>
      ))}
    </View>
  );
}

/** A row that wraps, so that nothing in it is cut. `isSpread` pushes its ends apart. */
export function Row({ children, isSpread }: PropsWithChildren<{ isSpread?: boolean }>) {
  return (
    <View
      className={`max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1 ${isSpread ? 'justify-between' : ''}`}
    >
      {children}
    </View>
  );
}
