import { colors } from '@cleartide/core/tokens';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../types';

const LINK_PATTERN = /^(https?|mailto|tel):/i;

/** Lets the document itself load, and hands a tapped link to the phone. */
function handleNavigation({ url }: { url: string }): boolean {
  if (LINK_PATTERN.test(url)) Linking.openURL(url).catch(() => undefined);
  return url === 'about:blank';
}

export function HtmlView({ title, html }: HtmlViewProps) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      // The document's font size already includes the phone's text size.
      textZoom={100}
      onShouldStartLoadWithRequest={handleNavigation}
      style={{ backgroundColor: colors.page }}
    />
  );
}
