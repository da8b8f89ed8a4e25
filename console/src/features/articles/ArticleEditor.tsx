import { articleInputSchema, type Article, type ArticleInput } from '@cleartide/core';
import { useId, useState } from 'react';
import { useNavigate } from 'react-router';
import { ActionButton } from '../../components/ActionButton';
import { LinkButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { showToast } from '../../components/Toasts';
import { TextField } from '../../forms/fields';
import { FormError, SubmitButton } from '../../forms/Form';
import { discardUnsavedChanges } from '../../forms/unsavedChanges';
import { requireConfirmation, useSubmitForm } from '../../forms/useSubmitForm';
import { formatInstant } from '../../lib/format';
import { deleteArticle, saveArticle, setArticlePublished } from '../../queries/articles';
import { ArticlePreview } from './ArticlePreview';
import { DELETE_CONFIRMATION, OVERWRITE_CONFIRMATION, REVIEW_CONFIRMATION } from './confirmations';
import { isAwaitingReview, PublicationButton } from './PublicationButton';
import { RichTextField } from './RichTextField';

interface ArticleEditorProps {
  articles: Article[];
  /** Absent for a new article. */
  initialArticle: Article | undefined;
}

export function ArticleEditor({ articles, initialArticle }: ArticleEditorProps) {
  const navigate = useNavigate();
  const categoryListId = useId();
  // Set by the first save, so that a retry after a failed publication creates no second article.
  const [baseVersion, setBaseVersion] = useState(initialArticle);
  const article = articles.find(({ id }) => id === baseVersion?.id);
  const hasConflict = article !== undefined && article.updatedAt !== baseVersion?.updatedAt;
  const needsReview = article !== undefined && isAwaitingReview(article);
  const categories = [...new Set(articles.map(({ category }) => category))].sort();

  async function saveInput(input: ArticleInput, submitterName: string | undefined) {
    const isPublishing = submitterName === 'publish';
    if (hasConflict) await requireConfirmation(OVERWRITE_CONFIRMATION);
    if (isPublishing && needsReview) await requireConfirmation(REVIEW_CONFIRMATION);
    // "diet" joins the existing category "Diet".
    const category = categories.find(
      (name) => name !== article?.category && name.toLowerCase() === input.category.toLowerCase()
    );
    const savedArticle = await saveArticle(article?.id, {
      ...input,
      category: category ?? input.category,
    });
    setBaseVersion(savedArticle);
    if (isPublishing) await setArticlePublished(savedArticle.id, true);
    showToast(isPublishing ? 'Article published.' : 'Article saved.');
  }

  async function deleteAndLeave({ id }: Article) {
    await deleteArticle(id);
    discardUnsavedChanges();
    await navigate('/articles', { replace: true });
  }

  const form = useSubmitForm({
    schema: articleInputSchema,
    defaultValues: {
      title: article?.title ?? '',
      category: article?.category ?? '',
      bodyHtml: article?.bodyHtml ?? '',
    },
    save: saveInput,
    onSaved: () => navigate('/articles'),
    draftKey: `article/${initialArticle?.id ?? 'new'}`,
  });

  const actions = (
    <>
      <LinkButton to="/articles" variant="quiet">
        Cancel
      </LinkButton>
      {article && (
        <ActionButton
          action={() => deleteAndLeave(article)}
          confirmation={DELETE_CONFIRMATION}
          successMessage="Article deleted."
        >
          Delete
        </ActionButton>
      )}
      {article?.publishedAt ? (
        <>
          <PublicationButton article={article} />
          <SubmitButton form={form}>Save changes</SubmitButton>
        </>
      ) : (
        <>
          <SubmitButton form={form} variant="secondary">
            Save draft
          </SubmitButton>
          <SubmitButton form={form} name="publish">
            Publish
          </SubmitButton>
        </>
      )}
    </>
  );

  return (
    <form noValidate onSubmit={form.submit}>
      <Page
        title={initialArticle ? 'Edit article' : 'New article'}
        description={
          article?.publishedAt
            ? `Published · ${formatInstant(article.publishedAt)}`
            : 'Draft. Only staff can see it.'
        }
        actions={actions}
      >
        <FormError form={form} />
        {hasConflict && (
          <Notice tone="warning">Someone else has saved this article since you opened it.</Notice>
        )}
        {needsReview && (
          <Notice tone="warning">
            Model-written and awaiting your clinic’s review. Check it against your own practice
            before you publish it.
          </Notice>
        )}
        <div className="grid items-start gap-5 lg:grid-cols-[minmax(0,1fr)_330px] xl:grid-cols-[minmax(0,1fr)_380px]">
          <div className="surface space-y-4 p-gutter">
            <div className="grid gap-4 xl:grid-cols-[2fr_1fr]">
              <TextField control={form.control} name="title" label="Title" />
              <TextField
                control={form.control}
                name="category"
                label="Category"
                placeholder="Choose or type one"
                list={categoryListId}
              />
            </div>
            <datalist id={categoryListId}>
              {categories.map((name) => (
                <option key={name} value={name} />
              ))}
            </datalist>
            <RichTextField control={form.control} />
          </div>
          <ArticlePreview control={form.control} />
        </div>
      </Page>
    </form>
  );
}
