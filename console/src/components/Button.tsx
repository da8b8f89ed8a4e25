import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, MouseEvent, ReactNode } from 'react';
import { Link } from 'react-router';

const VARIANT_CLASSES = {
  primary: 'bg-primary text-page hover:bg-primary-text',
  secondary: 'border border-outline/50 bg-raised text-foreground hover:bg-hairline',
  quiet: 'text-primary-text hover:bg-raised',
  danger: 'bg-urgent-text text-page hover:bg-urgent',
};
const SIZE_CLASSES = {
  regular: 'h-10 rounded-xl px-4',
  small: 'h-8 rounded-[10px] px-3 text-caption',
};

export interface ButtonAppearance {
  variant?: keyof typeof VARIANT_CLASSES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
}

function getButtonClasses({ variant = 'secondary', size = 'regular' }: ButtonAppearance): string {
  return `inline-flex shrink-0 select-none items-center justify-center gap-2 whitespace-nowrap font-semibold active:translate-y-px disabled:opacity-50 ${VARIANT_CLASSES[variant]} ${SIZE_CLASSES[size]}`;
}

export type ButtonProps = ButtonAppearance &
  Omit<ComponentProps<'button'>, 'className'> & { isBusy?: boolean };

export function Button({
  variant,
  size,
  icon,
  isBusy,
  onClick,
  children,
  ...buttonProps
}: ButtonProps) {
  const Icon = isBusy ? LoaderCircle : icon;

  // The second click of a double click is dropped even when it lands on another button, as it does
  // when the first click removed a row. A busy button is not disabled, so that it keeps the focus.
  function handleClick(event: MouseEvent<HTMLButtonElement>) {
    if (isBusy || event.detail > 1) event.preventDefault();
    else onClick?.(event);
  }

  return (
    <button
      type="button"
      aria-disabled={isBusy}
      className={getButtonClasses({ variant, size })}
      onClick={handleClick}
      {...buttonProps}
    >
      {Icon && <Icon size={16} className={isBusy ? 'motion-safe:animate-spin' : undefined} />}
      {children}
    </button>
  );
}

export function LinkButton({
  to,
  icon: Icon,
  children,
  ...appearance
}: ButtonAppearance & { to: string; children: ReactNode }) {
  return (
    <Link to={to} className={getButtonClasses(appearance)}>
      {Icon && <Icon size={16} />}
      {children}
    </Link>
  );
}

type IconButtonProps = { label: string; icon: LucideIcon } & Omit<
  ComponentProps<'button'>,
  'className'
>;

export function IconButton({ label, icon: Icon, ...buttonProps }: IconButtonProps) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className="grid size-10 shrink-0 place-items-center rounded-xl text-muted active:translate-y-px enabled:hover:bg-raised enabled:hover:text-foreground disabled:opacity-40 aria-pressed:bg-primary/20 aria-pressed:text-primary-text"
      {...buttonProps}
    >
      <Icon size={18} />
    </button>
  );
}
