import { emailSchema, STAFF_IDLE_TIMEOUT_MINUTES } from '@cleartide/core';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import logoUrl from '../../assets/logo.svg';
import { Notice } from '../../components/Notice';
import { TextField } from '../../forms/fields';
import { Form, FormError, SubmitButton } from '../../forms/Form';
import { useSubmitForm } from '../../forms/useSubmitForm';
import { requestSignInCode } from '../../session/sessionService';
import { useSessionStore, type SignOutReason } from '../../session/sessionStore';
import { CodeForm } from './CodeForm';

const emailFormSchema = z.object({ email: emailSchema });

const SIGN_OUT_MESSAGES: Partial<Record<SignOutReason, string>> = {
  idle: `You were signed out after ${STAFF_IDLE_TIMEOUT_MINUTES} minutes without activity. New alerts do not show here until you sign in.`,
  expired: 'Your session has ended. Sign in again to continue.',
};

export function SignInPage() {
  const [codeRecipient, setCodeRecipient] = useState<string>();
  const signOutMessage = useSessionStore(
    ({ signOutReason }) => signOutReason && SIGN_OUT_MESSAGES[signOutReason]
  );
  const form = useSubmitForm({
    schema: emailFormSchema,
    defaultValues: { email: '' },
    save: ({ email }) => requestSignInCode(email),
    onSaved: ({ email }) => setCodeRecipient(email),
    isDisposable: true,
  });

  useEffect(() => {
    document.title = 'Sign in · Cleartide';
  }, []);

  return (
    <main className="relative isolate flex min-h-dvh flex-col items-center justify-center gap-6 p-6 pb-24">
      <svg
        aria-hidden
        viewBox="0 0 1440 240"
        preserveAspectRatio="none"
        className="absolute inset-x-0 bottom-0 -z-10 h-1/4 w-full fill-primary/5"
      >
        <path d="M0 60Q180 0 360 60t360 0 360 0 360 0V240H0z" />
        <path d="M0 130q240 70 480 0t480 0 480 0V240H0z" />
      </svg>
      <div className="surface flex w-full max-w-[420px] flex-col gap-5 rounded-hero p-8 shadow-2xl">
        <img src={logoUrl} alt="" className="size-14" />
        <div>
          <h1 className="text-title font-bold">
            {codeRecipient ? 'Check your e-mail' : 'Sign in to Cleartide'}
          </h1>
          <p className="mt-1 text-muted">
            {codeRecipient
              ? `We sent a six-digit code to ${codeRecipient}. It works for ten minutes.`
              : 'The console for dialysis care teams. We will e-mail you a code.'}
          </p>
        </div>
        {codeRecipient ? (
          <CodeForm email={codeRecipient} onBack={() => setCodeRecipient(undefined)} />
        ) : (
          <Form form={form}>
            {signOutMessage && <Notice tone="primary">{signOutMessage}</Notice>}
            <TextField
              control={form.control}
              name="email"
              label="Work e-mail"
              type="email"
              autoComplete="email"
              autoFocus
            />
            <FormError form={form} />
            <SubmitButton form={form}>Send code</SubmitButton>
          </Form>
        )}
      </div>
      <p className="text-caption text-muted">
        Patients and family sign in on the Cleartide phone app.
      </p>
    </main>
  );
}
