import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from './Text';

/** A sheet at the bottom of the screen, shown for as long as it is mounted. */
export function Dialog({
  title,
  onDismiss,
  children,
}: PropsWithChildren<{ title: string; onDismiss: () => void }>) {
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View
        className="flex-1 items-center justify-end bg-black/70"
        style={{ paddingTop: insets.top }}
        onAccessibilityEscape={onDismiss}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          className="min-h-target w-full flex-1 outline-none"
        />
        <View
          className="w-full max-w-[430px] shrink rounded-t-hero border-t border-hairline bg-page"
          style={{ paddingBottom: insets.bottom }}
        >
          <ScrollView
            contentContainerClassName="gap-3 p-gutter"
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
          >
            <Heading variant="title">{title}</Heading>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
