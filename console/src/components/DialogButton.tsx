import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';

interface DialogButtonProps extends Omit<ButtonProps, 'onClick'> {
  renderDialog: (onClose: () => void) => ReactNode;
}

/** A button that mounts a dialog when pressed, so that the dialog always starts from fresh state. */
export function DialogButton({ renderDialog, ...buttonProps }: DialogButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button aria-haspopup="dialog" {...buttonProps} onClick={() => setIsOpen(true)} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
