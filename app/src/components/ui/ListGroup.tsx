import { colors } from '@cleartide/core/tokens';
import { Children, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { useTextLayout } from '../../hooks/useTextLayout';
import { CheckIcon, ChevronRightIcon, type Icon } from '../../theme/icons';
import type { Tone } from '../../theme/tones';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Heading, Text } from './Text';

const ROW_CLASS = 'min-h-control flex-row items-center gap-3 px-4 py-3';

export function Section({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Heading variant="strong" tone="muted" className="px-1">
          {title}
        </Heading>
      )}
      {children}
    </View>
  );
}

/** Rows in one rounded card, divided by hairlines. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <Section title={title}>
      <View className="overflow-hidden rounded-card border border-hairline bg-card">
        {Children.toArray(children).map((child, index) => (
          <View key={index} className={`border-hairline ${index > 0 ? 'border-t' : ''}`}>
            {child}
          </View>
        ))}
      </View>
    </Section>
  );
}

interface RowTextProps {
  title: string;
  description?: string;
}

function RowText({ title, description }: RowTextProps) {
  return (
    <View className="flex-1">
      <Text variant="label">{title}</Text>
      {description !== undefined && <Text tone="muted">{description}</Text>}
    </View>
  );
}

export function ListRow({
  icon,
  tone,
  onPress,
  ...text
}: RowTextProps & { icon: Icon; tone?: Tone; onPress?: () => void }) {
  const { isNarrow } = useTextLayout();
  const content = (
    <>
      {!isNarrow && <IconTile icon={icon} tone={tone} />}
      <RowText {...text} />
    </>
  );
  if (!onPress)
    return (
      <View accessible className={ROW_CLASS}>
        {content}
      </View>
    );
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASS} active:bg-raised`}>
      {content}
      <ChevronRightIcon size={20} color={colors.muted} />
    </Pressable>
  );
}

/** The whole row is the switch, which makes a far larger target than the system's control. */
export function SwitchRow({
  value,
  onChange,
  ...text
}: RowTextProps & { value: boolean; onChange: (value: boolean) => void }) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={`${ROW_CLASS} active:bg-raised`}
    >
      <RowText {...text} />
      <View
        className={`w-14 rounded-full p-1 ${value ? 'items-end bg-primary' : 'items-start bg-outline'}`}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-foreground">
          {value && <CheckIcon size={16} color={colors.page} />}
        </View>
      </View>
    </Pressable>
  );
}

export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="min-h-control justify-center px-4 py-3">
      <Row isSpread>
        <Text tone="muted">{label}</Text>
        <Text variant="strong">{value}</Text>
      </Row>
    </View>
  );
}
