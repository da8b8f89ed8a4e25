import { codeVerificationSchema } from '@cleartide/core';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/httpClient';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextField } from '../../forms/fields';
import { Form, FormError, SubmitButton } from '../../forms/Form';
import { useSubmitForm } from '../../forms/useSubmitForm';
import { requestSignInCode, signIn } from '../../session/sessionService';

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }) {
  const form = useSubmitForm({
    schema: codeVerificationSchema,
    defaultValues: { email, code: '' },
    save: ({ code }) => signIn(email, code),
    isDisposable: true,
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(email),
    onSuccess: () => form.reset(),
  });

  return (
    <Form form={form}>
      <div className="[&_input]:h-control [&_input]:text-center [&_input]:text-title [&_input]:font-semibold [&_input]:tracking-[0.4em]">
        <TextField
          control={form.control}
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </div>
      <FormError form={form} />
      {resend.isSuccess && (
        <Notice tone="primary">We sent a new code. Earlier ones no longer work.</Notice>
      )}
      {resend.isError && <Notice tone="urgent">{getErrorMessage(resend.error)}</Notice>}
      <SubmitButton form={form}>Sign in</SubmitButton>
      <div className="-mx-3 flex flex-wrap justify-between">
        <Button variant="quiet" size="small" onClick={onBack}>
          Use another address
        </Button>
        <Button
          variant="quiet"
          size="small"
          isBusy={resend.isPending}
          onClick={() => resend.mutate()}
        >
          Send a new code
        </Button>
      </div>
    </Form>
  );
}
