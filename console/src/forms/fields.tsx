import { useId, type ComponentProps, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
}

type NativeProps<Tag extends 'input' | 'textarea' | 'select'> = Omit<
  ComponentProps<Tag>,
  'name' | 'className'
>;

export function FieldError({ id, message }: { id?: string; message: string | undefined }) {
  if (!message) return null;
  return (
    <p id={id} role="alert" className="mt-1.5 text-caption font-medium text-urgent-text">
      {message}
    </p>
  );
}

/** A ref callback that reveals an element when it mounts. */
export function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

/** The error of a part that takes no focus on a failed submit, so it scrolls itself into view. */
export function SectionError(props: ComponentProps<typeof FieldError>) {
  if (!props.message) return null;
  return (
    <div ref={scrollIntoView}>
      <FieldError {...props} />
    </div>
  );
}

/** Returns the props of a form control, and a function that adds its label, hint and error. */
function useField<Input extends FieldValues, Output, Rest>({
  control,
  name,
  label,
  hint,
  ...nativeProps
}: FieldProps<Input, Output> & Rest) {
  const id = useId();
  const descriptionId = `${id}-description`;
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });

  return {
    controlProps: {
      ...nativeProps,
      ...field,
      id,
      'aria-invalid': Boolean(error),
      'aria-describedby': error || hint ? descriptionId : undefined,
    },
    renderField: (element: ReactNode) => (
      <div className="min-w-0">
        <label htmlFor={id} className="mb-1.5 block text-caption font-semibold">
          {label}
        </label>
        {element}
        <FieldError id={descriptionId} message={error?.message} />
        {hint && !error && (
          <p id={descriptionId} className="mt-1.5 text-caption text-muted">
            {hint}
          </p>
        )}
      </div>
    ),
  };
}

export function TextField<Input extends FieldValues, Output>({
  unit,
  ...props
}: FieldProps<Input, Output> & NativeProps<'input'> & { unit?: string }) {
  const { controlProps, renderField } = useField(props);
  return renderField(
    <div className="relative">
      <input
        autoComplete="off"
        aria-description={unit}
        {...controlProps}
        className={`input h-10 ${unit ? 'pr-20' : ''}`}
      />
      {unit && (
        <span className="pointer-events-none absolute right-3 top-2.5 text-muted">{unit}</span>
      )}
    </div>
  );
}

export function TextAreaField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> & NativeProps<'textarea'>
) {
  const { controlProps, renderField } = useField(props);
  return renderField(<textarea {...controlProps} className="input" />);
}

export function SelectField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> & NativeProps<'select'>
) {
  const { controlProps, renderField } = useField(props);
  return renderField(<select {...controlProps} className="input h-10" />);
}
