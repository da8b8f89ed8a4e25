import type { ArticleInput } from '@cleartide/core';
import { EditorContent, useEditor } from '@tiptap/react';
import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { EDITOR_EXTENSIONS } from './editorExtensions';

/** Renders through a read-only editor, so stored HTML is never inserted into the page as markup. */
export function ArticlePreview({ control }: { control: Control<ArticleInput> }) {
  const [title, category, bodyHtml] = useWatch({
    control,
    name: ['title', 'category', 'bodyHtml'],
  });
  const editor = useEditor({
    extensions: EDITOR_EXTENSIONS,
    editable: false,
    editorProps: { attributes: { role: 'article', class: 'article-body' } },
  });
  useEffect(() => {
    editor.commands.setContent(bodyHtml);
  }, [editor, bodyHtml]);

  return (
    <div className="roomy:sticky roomy:top-[92px]">
      <section
        aria-label="Preview"
        tabIndex={0}
        className="h-[calc(100dvh-190px)] min-h-96 overflow-y-auto rounded-[36px] border-[6px] border-raised px-gutter py-6"
      >
        <p className="text-caption font-semibold text-primary-text">{category || 'Category'}</p>
        <p className={`mb-4 mt-1 text-title font-bold ${title ? '' : 'text-muted'}`}>
          {title || 'Title'}
        </p>
        <EditorContent editor={editor} />
      </section>
      <p className="mt-2 text-center text-caption text-muted">Preview at phone width</p>
    </div>
  );
}
