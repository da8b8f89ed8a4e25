import '@expo/metro-runtime';
import { App } from '@cleartide/app/src/App';
import { i18n } from '@cleartide/app/src/i18n/i18n';
import { fontSize } from '@cleartide/core/tokens';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { NoticeStrip } from './browserNotices';
import { createBrowserPlatform } from './browserPlatform';

const platform = createBrowserPlatform();

// As on a phone, a tab that is not shown cannot be focused.
enableScreens();
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

// A mouse cannot swipe, so its wheel scrolls a row of filter chips.
document.addEventListener('wheel', ({ target, deltaY }) => {
  const scroller = (target as Element).closest('[role="radiogroup"]')?.parentElement?.parentElement;
  if (scroller && getComputedStyle(scroller).overflowX === 'auto') scroller.scrollLeft += deltaY;
});

/** A phone multiplies every font size by its text size setting. */
function createFontScaleRules(): string[] {
  const scale = platform.getFontScale();
  return Object.entries({ ...fontSize, input: fontSize.heading ?? [] }).map(
    ([name, [size, lineHeight]]) =>
      `body .text-${name} { font-size: calc(${size} * ${scale}); line-height: calc(${lineHeight} * ${scale}); }`
  );
}

const PAGE_STYLES = [
  'body { background: #0b101b; }',
  '#root { flex-direction: column; max-width: 430px; margin: 0 auto; box-shadow: 0 0 0 1px #2a3550; }',
  '* { scrollbar-width: none; }',
  'svg { flex-shrink: 0; position: relative; }',
  ...createFontScaleRules(),
].join('\n');

function BrowserApp() {
  return (
    <>
      <style>{PAGE_STYLES}</style>
      <NoticeStrip />
      <App platform={platform} />
    </>
  );
}

registerRootComponent(BrowserApp);
