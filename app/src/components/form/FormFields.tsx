import { useController } from 'react-hook-form';
import {
  ChoiceButtons,
  Field,
  TextField,
  type FieldProps,
  type Option,
  type TextFieldProps,
} from '../ui';

// Each field reads its form from the surrounding FormScreen.

export function FormTextField({ name, onChangeText, ...props }: TextFieldProps & { name: string }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChangeText?.(text);
        onChange(text);
      }}
    />
  );
}

export function FormChoiceField<Value>({
  name,
  options,
  ...props
}: FieldProps & { name: string; options: readonly Option<Value>[] }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <ChoiceButtons
        label={props.label}
        options={options}
        value={field.value as Value}
        onChange={field.onChange}
      />
    </Field>
  );
}
