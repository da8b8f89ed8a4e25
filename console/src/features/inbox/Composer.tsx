import { messageInputSchema, reportProblem } from '@cleartide/core';
import { ImagePlus, SendHorizontal, X } from 'lucide-react';
import { useId, useRef, type ChangeEvent, type KeyboardEvent, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { FieldError } from '../../forms/fields';
import { SubmitButton } from '../../forms/Form';
import { useIdempotencyKey } from '../../forms/useIdempotencyKey';
import { useSubmitForm } from '../../forms/useSubmitForm';
import { sendMessage } from '../../queries/messages';
import { usePatient } from '../patient/PatientRoute';
import { BlobImage } from '../photos/BlobImage';

const messageFormSchema = z
  .object({ text: messageInputSchema.shape.text, image: z.instanceof(File).nullable() })
  .refine(({ text, image }) => text || image, {
    ...reportProblem({ reason: 'emptyMessage' }),
    path: ['text'],
  });

function submitOnShortcut(event: KeyboardEvent<HTMLTextAreaElement>): void {
  if (event.key === 'Enter' && (event.ctrlKey || event.metaKey))
    event.currentTarget.form?.requestSubmit();
}

/** `children` are further actions, shown beside Send. */
export function Composer({ children }: { children: ReactNode }) {
  const { patientId } = usePatient();
  const errorId = useId();
  const fileInputRef = useRef<HTMLInputElement>(null);
  const sendOnce = useIdempotencyKey();
  const form = useSubmitForm({
    schema: messageFormSchema,
    defaultValues: { text: '', image: null },
    save: ({ text, image }) =>
      sendOnce([text, image?.name, image?.size], (id) =>
        sendMessage(patientId, { id, text }, image)
      ),
    onSaved: (): void => form.reset(),
    draftKey: `message/${patientId}`,
  });
  const { field: textField } = useController({ control: form.control, name: 'text' });
  const { value: image, onChange: setImage } = useController({
    control: form.control,
    name: 'image',
  }).field;
  const { errors, isSubmitting } = form.formState;

  function attachImage({ target }: ChangeEvent<HTMLInputElement>) {
    if (target.files?.[0]) setImage(target.files[0]);
    // Otherwise choosing the same file again fires no change event.
    target.value = '';
  }

  return (
    <form onSubmit={form.submit} className="space-y-2">
      {errors.root && <Notice tone="urgent">Not sent. {errors.root.message}</Notice>}
      {image && (
        <div className="flex w-fit max-w-full items-center gap-3 rounded-control bg-raised p-1.5">
          <BlobImage blob={image} alt="" className="size-10 rounded-[10px] object-cover" />
          <p className="truncate">{image.name}</p>
          <IconButton
            label="Remove photo"
            icon={X}
            disabled={isSubmitting}
            onClick={() => setImage(null)}
          />
        </div>
      )}
      {/* Read-only while sending, because the form is cleared afterwards. */}
      <textarea
        {...textField}
        value={textField.value ?? ''}
        aria-label="Message"
        aria-invalid={Boolean(errors.text)}
        aria-describedby={errors.text && errorId}
        placeholder="Write a message. Ctrl+Enter sends."
        readOnly={isSubmitting}
        onKeyDown={submitOnShortcut}
        className="input max-h-48 min-h-[60px] resize-none [field-sizing:content]"
      />
      <FieldError id={errorId} message={errors.text?.message} />
      <div className="flex flex-wrap gap-2">
        <input
          ref={fileInputRef}
          type="file"
          accept="image/jpeg,image/png,image/webp"
          hidden
          onChange={attachImage}
        />
        <IconButton
          label="Attach a photo"
          icon={ImagePlus}
          disabled={isSubmitting}
          onClick={() => fileInputRef.current?.click()}
        />
        <span className="flex-1" />
        {children}
        <SubmitButton form={form} icon={SendHorizontal}>
          Send
        </SubmitButton>
      </div>
    </form>
  );
}
