import type { Article } from '@cleartide/core';
import { useState } from 'react';
import { matchesSearch } from '../../components/articles/articleText';
import {
  Badge,
  Card,
  EmptyState,
  FilterChips,
  List,
  Row,
  Screen,
  Text,
  TextBox,
} from '../../components/ui';
import { useArticles } from '../../hooks/queries/useArticles';
import { useTranslate } from '../../i18n/hooks';
import type { TabScreenProps } from '../../navigation/routes';
import { BookmarkCheckIcon, BookOpenIcon, SearchIcon } from '../../theme/icons';

type Filter = 'all' | 'bookmarks' | `category:${string}`;

function matchesFilter({ bookmarked, category }: Article, filter: Filter): boolean {
  if (filter === 'bookmarks') return bookmarked;
  return filter === 'all' || filter === `category:${category}`;
}

export function ArticlesScreen({ navigation }: TabScreenProps<'Articles'>) {
  const t = useTranslate();
  const { articles, query } = useArticles();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');

  const categories = [...new Set(articles.map(({ category }) => category))];
  const filterOptions: { value: Filter; label: string }[] = [
    { value: 'all', label: t('common.all') },
    { value: 'bookmarks', label: t('articles.bookmarks') },
    ...categories.map((category) => ({ value: `category:${category}` as const, label: category })),
  ];
  const filteredEmptyCase = filter === 'bookmarks' && search === '' ? 'noBookmarks' : 'noMatches';
  const emptyCase = articles.length === 0 ? 'noArticles' : filteredEmptyCase;

  return (
    <Screen>
      <List
        items={articles.filter(
          (article) => matchesFilter(article, filter) && matchesSearch(article, search)
        )}
        query={query}
        keyExtractor={({ id }) => id}
        header={
          articles.length > 0 && (
            <>
              <TextBox
                label={t('articles.search')}
                placeholder={t('articles.search')}
                icon={SearchIcon}
                inputMode="search"
                value={search}
                onChangeText={setSearch}
              />
              <FilterChips
                label={t('articles.category')}
                options={filterOptions}
                value={filter}
                onChange={setFilter}
              />
            </>
          )
        }
        renderItem={({ id, title, category, bookmarked }) => (
          <Card className="gap-1" onPress={() => navigation.navigate('Article', { id })}>
            <Row isSpread>
              <Text variant="badge" tone="primary">
                {category}
              </Text>
              {bookmarked && (
                <Badge tone="good" icon={BookmarkCheckIcon} label={t('articles.bookmarked')} />
              )}
            </Row>
            <Text variant="heading">{title}</Text>
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={BookOpenIcon}
            title={t(`articles.${emptyCase}.title`)}
            message={t(`articles.${emptyCase}.message`)}
          />
        }
      />
    </Screen>
  );
}
