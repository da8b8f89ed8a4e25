import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Text } from './Text';

/** The picture, title and explanation that open a sign-in or set-up screen. */
export function ScreenIntro({
  picture,
  title,
  message,
}: {
  picture: ReactNode;
  title: string;
  message: string;
}) {
  return (
    <View className="items-center gap-2 py-4">
      {picture}
      <Heading variant="title" className="mt-2 text-center">
        {title}
      </Heading>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
