import type { ArticleInput } from '@cleartide/core';
import {
  EditorContent,
  useEditor,
  useEditorState,
  type ChainedCommands,
  type Editor,
} from '@tiptap/react';
import {
  Bold,
  Heading2,
  Heading3,
  Italic,
  Link,
  List,
  ListOrdered,
  Redo2,
  TextQuote,
  Undo2,
  type LucideIcon,
} from 'lucide-react';
import { useEffect, useId, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { IconButton } from '../../components/Button';
import { SectionError } from '../../forms/fields';
import { EDITOR_EXTENSIONS } from './editorExtensions';
import { LinkDialog } from './LinkDialog';

interface TextFormat {
  label: string;
  icon: LucideIcon;
  typeName: string;
  attributes?: object;
  toggle: (chain: ChainedCommands) => ChainedCommands;
}

const TEXT_FORMATS: TextFormat[] = [
  {
    label: 'Heading',
    icon: Heading2,
    typeName: 'heading',
    attributes: { level: 2 },
    toggle: (chain) => chain.toggleHeading({ level: 2 }),
  },
  {
    label: 'Subheading',
    icon: Heading3,
    typeName: 'heading',
    attributes: { level: 3 },
    toggle: (chain) => chain.toggleHeading({ level: 3 }),
  },
  { label: 'Bold', icon: Bold, typeName: 'bold', toggle: (chain) => chain.toggleBold() },
  { label: 'Italic', icon: Italic, typeName: 'italic', toggle: (chain) => chain.toggleItalic() },
  {
    label: 'Bulleted list',
    icon: List,
    typeName: 'bulletList',
    toggle: (chain) => chain.toggleBulletList(),
  },
  {
    label: 'Numbered list',
    icon: ListOrdered,
    typeName: 'orderedList',
    toggle: (chain) => chain.toggleOrderedList(),
  },
  {
    label: 'Callout',
    icon: TextQuote,
    typeName: 'blockquote',
    toggle: (chain) => chain.toggleBlockquote(),
  },
];

function Toolbar({ editor }: { editor: Editor }) {
  const [isLinkDialogOpen, setIsLinkDialogOpen] = useState(false);
  const activeFormats = useEditorState({
    editor,
    selector: () =>
      TEXT_FORMATS.map(({ typeName, attributes }) => editor.isActive(typeName, attributes)),
  });

  return (
    <>
      {/* A pointer press leaves the focus and the selection in the text. */}
      <div
        role="group"
        aria-label="Formatting"
        onMouseDown={(event) => event.preventDefault()}
        className="sticky top-0 z-10 roomy:top-[88px] flex flex-wrap rounded-t-xl border-b bg-page p-1"
      >
        {TEXT_FORMATS.map(({ label, icon, toggle }, index) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            aria-pressed={activeFormats[index]}
            onClick={() => toggle(editor.chain().focus()).run()}
          />
        ))}
        <IconButton label="Link" icon={Link} onClick={() => setIsLinkDialogOpen(true)} />
        <span className="flex-1" />
        <IconButton label="Undo" icon={Undo2} onClick={() => editor.chain().focus().undo().run()} />
        <IconButton label="Redo" icon={Redo2} onClick={() => editor.chain().focus().redo().run()} />
      </div>
      {isLinkDialogOpen && (
        <LinkDialog editor={editor} onClose={() => setIsLinkDialogOpen(false)} />
      )}
    </>
  );
}

export function RichTextField({ control }: { control: Control<ArticleInput> }) {
  const errorId = useId();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'bodyHtml' });
  const editor = useEditor({
    extensions: EDITOR_EXTENSIONS,
    content: value,
    editorProps: {
      attributes: {
        role: 'textbox',
        'aria-label': 'Text',
        'aria-multiline': 'true',
        'aria-describedby': errorId,
        class: 'article-body min-h-96 rounded-b-xl p-4 !-outline-offset-1',
      },
    },
    onUpdate: ({ editor: changedEditor }) => onChange(serializeContent(changedEditor)),
  });

  // Applies a value that did not come from the editor, such as a recovered draft.
  useEffect(() => {
    if (value !== serializeContent(editor))
      editor
        .chain()
        .setMeta('addToHistory', false)
        .setContent(value, { emitUpdate: false })
        .setTextSelection(1)
        .run();
  }, [editor, value]);

  return (
    <div>
      <p aria-hidden className="mb-1.5 text-caption font-semibold">
        Text
      </p>
      <div
        className={`rounded-xl border bg-page ${error ? 'border-urgent-text' : 'border-outline'}`}
      >
        <Toolbar editor={editor} />
        <EditorContent editor={editor} />
      </div>
      <SectionError id={errorId} message={error?.message} />
    </div>
  );
}

/** A document without text serializes to the empty string, so that it fails the required check. */
function serializeContent(editor: Editor): string {
  return editor.getText().trim() ? editor.getHTML() : '';
}
