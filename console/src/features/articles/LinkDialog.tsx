import { clinicPhoneSchema, createPhoneUrl, emailSchema } from '@cleartide/core';
import type { Editor } from '@tiptap/react';
import { z } from 'zod';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/Form';
import { useSubmitForm } from '../../forms/useSubmitForm';
import { LINK_TARGET_PATTERN } from './editorExtensions';

const HOST_PATTERN = /^[\w-]+(\.[\w-]+)+(\/|$)/;

/** Adds the scheme that a typed e-mail address, phone number or host name lacks. */
function completeLinkTarget(address: string): string {
  if (emailSchema.safeParse(address).success) return `mailto:${address}`;
  if (clinicPhoneSchema.safeParse(address).success) return createPhoneUrl(address);
  return HOST_PATTERN.test(address) ? `https://${address}` : address;
}

const linkFormSchema = z.object({
  href: z
    .string()
    .trim()
    .overwrite(completeLinkTarget)
    .refine(
      (href) => href === '' || LINK_TARGET_PATTERN.test(href),
      'Enter a web address, an e-mail address or a phone number.'
    ),
});

function applyLink(editor: Editor, href: string): void {
  const chain = editor.chain().focus().extendMarkRange('link');
  if (!href) chain.unsetLink();
  else if (!editor.state.selection.empty || editor.isActive('link')) chain.setLink({ href });
  else
    chain.insertContent({
      type: 'text',
      text: href.replace(/^(mailto|tel):/, ''),
      marks: [{ type: 'link', attrs: { href } }],
    });
  chain.run();
}

export function LinkDialog({ editor, onClose }: { editor: Editor; onClose: () => void }) {
  const form = useSubmitForm({
    schema: linkFormSchema,
    defaultValues: { href: String(editor.getAttributes('link').href ?? '') },
    save: async ({ href }) => applyLink(editor, href),
    onSaved: onClose,
    isDisposable: true,
  });
  return (
    <FormDialog
      form={form}
      title="Link"
      description="Link to a web page, an e-mail address or a phone number."
      submitLabel="Apply"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="href"
        label="Address"
        hint="Leave it empty to remove the link."
      />
    </FormDialog>
  );
}
