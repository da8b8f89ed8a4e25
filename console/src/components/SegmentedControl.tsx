import { useId } from 'react';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** A single choice, built on radio inputs so that the arrow keys work. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  formatOption,
  onChange,
}: SegmentedControlProps<Value>) {
  const name = useId();
  return (
    <div
      role="radiogroup"
      aria-label={label}
      className="inline-flex w-fit flex-wrap gap-1 rounded-[14px] border bg-card p-1"
    >
      {options.map((option) => (
        <label
          key={option}
          className="relative flex h-8 items-center rounded-[10px] px-3.5 font-semibold text-muted hover:text-foreground has-[:checked]:bg-primary has-[:checked]:text-page"
        >
          <input
            type="radio"
            name={name}
            checked={option === value}
            onChange={() => onChange(option)}
            className="absolute inset-0 size-full cursor-pointer appearance-none rounded-[10px]"
          />
          {formatOption(option)}
        </label>
      ))}
    </div>
  );
}
