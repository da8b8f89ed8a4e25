import { PickerDialog } from '@cleartide/app/src/components/ui/PickerDialog';
import type { DatePickerProps, HtmlViewProps } from '@cleartide/app/src/platform/types';
import { colors } from '@cleartide/core/tokens';
import { useState } from 'react';

const INPUT_STYLE = {
  width: '100%',
  padding: 16,
  border: `2px solid ${colors.outline}`,
  borderRadius: 16,
  background: colors.card,
  color: colors.foreground,
  colorScheme: 'dark',
  font: '18px OpenRunde-Medium',
};

export function BrowserDatePicker({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [selection, setSelection] = useState(value);
  return (
    <PickerDialog
      title={title}
      onCancel={onCancel}
      onConfirm={() => (selection ? onConfirm(selection) : onCancel())}
    >
      <input
        type={mode}
        aria-label={title}
        value={selection}
        max={mode === 'date' ? maximumDate : undefined}
        onChange={(event) => setSelection(event.target.value)}
        style={INPUT_STYLE}
      />
    </PickerDialog>
  );
}

export function BrowserHtmlView({ title, html }: HtmlViewProps) {
  const document = html.replace('<head>', '<head><base target="_blank">');
  return (
    <iframe
      title={title}
      srcDoc={document}
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      style={{ flex: 1, border: 0 }}
    />
  );
}
