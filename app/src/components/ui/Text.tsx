import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TONES, type Tone } from '../../theme/tones';

/** Beyond this, the docked bars would leave a small phone no room for an urgent alert. */
export const MAX_FONT_SCALE = 2;

const VARIANT_CLASSES = {
  figure: 'text-figure font-bold',
  title: 'text-title font-bold',
  heading: 'text-heading font-semibold',
  strong: 'text-body font-semibold',
  label: 'text-body font-medium',
  body: 'text-body font-regular',
  caption: 'text-caption font-regular',
  badge: 'text-caption font-semibold',
  tab: 'text-tab font-semibold',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** `inverse` is for text on a solid colour. */
  tone?: Tone | 'inverse';
}

export function Text({ variant = 'body', tone = 'neutral', className = '', ...props }: TextProps) {
  const colorClass = tone === 'inverse' ? 'text-page' : TONES[tone].text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${colorClass} max-w-full ${className}`}
      {...props}
    />
  );
}

export function Heading(props: TextProps) {
  return <Text variant="heading" role="heading" {...props} />;
}
