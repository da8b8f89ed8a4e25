import { buildArticleDocument } from '../../components/articles/articleText';
import { EmptyState, IconButton, QueryBoundary, Screen, ScrollScreen } from '../../components/ui';
import { useAccount, useServices } from '../../hooks/contexts';
import { useArticles } from '../../hooks/queries/useArticles';
import { useTextLayout } from '../../hooks/useTextLayout';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { BookmarkCheckIcon, BookmarkIcon, BookOpenIcon } from '../../theme/icons';

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const t = useTranslate();
  const { language, formatDate } = useFormatter();
  const { HtmlView } = useServices().platform;
  const { outbox } = useAccount();
  const { fontScale } = useTextLayout();
  const { articles, query } = useArticles();
  const article = articles.find(({ id }) => id === route.params.id);

  if (!article?.publishedAt) {
    return (
      <ScrollScreen title={t('tabs.Articles')}>
        <QueryBoundary query={query}>
          <EmptyState icon={BookOpenIcon} title={t('articles.unpublished')} />
        </QueryBoundary>
      </ScrollScreen>
    );
  }

  const { id, title, category, bookmarked, modelWritten, publishedAt } = article;
  const byline = modelWritten
    ? `${formatDate(publishedAt)} · ${t('articles.modelWritten')}`
    : formatDate(publishedAt);
  return (
    <Screen
      title={category}
      headerAction={
        <IconButton
          icon={bookmarked ? BookmarkCheckIcon : BookmarkIcon}
          isProminent={bookmarked}
          accessibilityLabel={t(bookmarked ? 'articles.removeBookmark' : 'articles.addBookmark')}
          onPress={() => outbox.add('bookmark', { articleId: id, bookmarked: !bookmarked })}
        />
      }
    >
      <HtmlView
        title={title}
        html={buildArticleDocument(article, { byline, language, fontScale })}
      />
    </Screen>
  );
}
