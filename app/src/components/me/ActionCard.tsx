import { useMutation } from '@tanstack/react-query';
import { Button, Card, ErrorCallout, Text, useConfirm, type ButtonProps } from '../ui';

interface ActionCardProps extends Pick<ButtonProps, 'label' | 'icon'> {
  message: string;
  /** With a title, the action is destructive and asks first. */
  confirmTitle?: string;
  runAction: () => Promise<unknown>;
}

export function ActionCard({ message, confirmTitle, runAction, ...buttonProps }: ActionCardProps) {
  const confirm = useConfirm();
  const action = useMutation({ mutationFn: runAction });

  async function handlePress() {
    if (
      !confirmTitle ||
      (await confirm({ title: confirmTitle, message, confirmLabel: buttonProps.label }))
    )
      action.mutate();
  }

  return (
    <Card>
      <Text>{message}</Text>
      <ErrorCallout error={action.error} />
      <Button
        {...buttonProps}
        variant={confirmTitle ? 'destructive' : 'secondary'}
        isBusy={action.isPending}
        onPress={handlePress}
      />
    </Card>
  );
}
