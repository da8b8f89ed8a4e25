import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../api/httpClient';
import { Button, type ButtonProps } from './Button';
import { requestConfirmation, type Confirmation } from './Confirmation';
import { clearToasts, showToast } from './Toasts';

interface ActionButtonProps extends Omit<ButtonProps, 'onClick' | 'isBusy'> {
  action: () => Promise<unknown>;
  successMessage: string;
  confirmation?: Confirmation;
  children: string;
}

/** Runs a write that needs no form: asks first when `confirmation` is given, and reports the outcome. */
export function ActionButton({
  action,
  successMessage,
  confirmation,
  ...buttonProps
}: ActionButtonProps) {
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onMutate: clearToasts,
    onSuccess: () => showToast(successMessage),
    onError: (error) =>
      showToast(`“${buttonProps.children}” did not go through. ${getErrorMessage(error)}`, 'error'),
  });

  async function handleClick() {
    if (!confirmation || (await requestConfirmation(confirmation))) mutate();
  }

  return <Button {...buttonProps} isBusy={isPending} onClick={handleClick} />;
}
