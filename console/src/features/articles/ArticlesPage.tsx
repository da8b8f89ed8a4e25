import type { Article } from '@cleartide/core';
import { BookOpen, Plus } from 'lucide-react';
import { Link } from 'react-router';
import { Badge } from '../../components/Badge';
import { LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { Table, type Column } from '../../components/Table';
import { formatInstantDay } from '../../lib/format';
import { useArticles } from '../../queries/articles';
import { isAwaitingReview, PublicationButton } from './PublicationButton';

const COLUMNS: Column<Article>[] = [
  {
    header: 'Title',
    renderCell: ({ id, title }) => (
      <Link
        to={id}
        className="user-text rounded font-semibold hover:text-primary-text hover:underline"
      >
        {title}
      </Link>
    ),
  },
  {
    header: 'Category',
    className: 'user-text min-w-32 text-muted',
    renderCell: ({ category }) => category,
  },
  {
    header: 'Status',
    renderCell(article) {
      if (isAwaitingReview(article))
        return <Badge tone="warning">Model-written, awaiting review</Badge>;
      if (!article.publishedAt) return <Badge>Draft</Badge>;
      return (
        <div className="flex gap-1.5">
          <Badge tone="good">Published</Badge>
          {article.modelWritten && <Badge>Model-written</Badge>}
        </div>
      );
    },
  },
  {
    header: 'Edited',
    className: 'whitespace-nowrap text-muted',
    renderCell: ({ updatedAt }) => formatInstantDay(updatedAt),
  },
  {
    header: 'Actions',
    isHeaderHidden: true,
    className: 'w-32 text-right',
    renderCell: (article) =>
      isAwaitingReview(article) ? (
        <LinkButton size="small" to={article.id}>
          Review
        </LinkButton>
      ) : (
        <PublicationButton article={article} size="small" />
      ),
  },
];

export function ArticlesPage() {
  const query = useArticles();
  return (
    <Page
      title="Articles"
      description="What your patients and their families can read in the app"
      actions={
        <LinkButton to="new" variant="primary" icon={Plus}>
          New article
        </LinkButton>
      }
    >
      {query.data?.some(isAwaitingReview) && (
        <Notice tone="primary">
          The starter drafts were written by an AI model, and no clinician has checked them.
          Patients see one only after you review and publish it.
        </Notice>
      )}
      <div className="surface">
        <QueryView
          query={query}
          subject="the articles"
          empty={
            <EmptyState
              icon={BookOpen}
              title="No articles yet"
              action={<LinkButton to="new">Write one</LinkButton>}
            >
              Explain once what your patients ask most often.
            </EmptyState>
          }
        >
          {(articles) => (
            <Table label="Articles" columns={COLUMNS} rows={articles} getRowKey={({ id }) => id} />
          )}
        </QueryView>
      </div>
    </Page>
  );
}
