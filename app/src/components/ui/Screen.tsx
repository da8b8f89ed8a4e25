import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../i18n/hooks';
import { ArrowLeftIcon } from '../../theme/icons';
import { IconButton } from './IconButton';
import { Heading } from './Text';

/** Leaves room for the error text below a focused field. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScreenProps extends PropsWithChildren {
  /** With a title, the screen has a header with a back arrow. */
  title?: string;
  headerAction?: ReactNode;
}

function Header({ title, headerAction }: ScreenProps) {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <View className="min-h-16 flex-row items-center gap-3 border-b border-hairline px-gutter py-2">
      {navigation.canGoBack() && (
        <IconButton
          icon={ArrowLeftIcon}
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <Heading className="flex-1">{title}</Heading>
      {headerAction}
    </View>
  );
}

export function Screen({ children, ...headerProps }: ScreenProps) {
  return (
    <View className="flex-1 bg-page">
      {headerProps.title !== undefined && <Header {...headerProps} />}
      {children}
    </View>
  );
}

/** A screen whose content scrolls clear of the keyboard. `footer` stays above the keyboard. */
export function ScrollScreen({
  footer,
  children,
  ...screenProps
}: ScreenProps & { footer?: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        <View className="gap-4 p-gutter" style={{ marginBottom: footer ? 0 : insets.bottom }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            className="gap-2 border-t border-hairline bg-page px-gutter py-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
