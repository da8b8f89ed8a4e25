import type { Article, ArticleInput, PageQuery } from '@cleartide/core';
import type { Actor } from '../access/policy';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../db/query';
import { loadPage } from '../http/paging';

const ARTICLE_COLUMNS = `id, title, category, body_html AS "bodyHtml", model_written AS "modelWritten",
  published_at AS "publishedAt", updated_at AS "updatedAt"`;
const RETURNING_SQL = `RETURNING ${ARTICLE_COLUMNS}, false AS bookmarked`;

export function selectArticlePage(
  database: Database,
  clinicId: string,
  actor: Actor,
  query: PageQuery
) {
  return loadPage<Article>(
    query,
    (article) => article.updatedAt,
    (pageValues) =>
      queryRows(
        database,
        `SELECT ${ARTICLE_COLUMNS},
              EXISTS (SELECT FROM bookmarks WHERE article_id = id AND user_id = $5) AS bookmarked
         FROM articles
        WHERE clinic_id = $4 AND (updated_at, id) < ($1, $2) AND ($6 OR published_at IS NOT NULL)
        ORDER BY updated_at DESC, id DESC LIMIT $3`,
        [...pageValues, clinicId, actor.userId, actor.role === 'clinician']
      )
  );
}

export function insertArticle(
  database: Database,
  clinicId: string,
  input: ArticleInput,
  modelWritten = false
) {
  return queryRow<Article>(
    database,
    `INSERT INTO articles (clinic_id, title, category, body_html, model_written)
     VALUES ($1, $2, $3, $4, $5) ${RETURNING_SQL}`,
    [clinicId, input.title, input.category, input.bodyHtml, modelWritten]
  );
}

export function updateArticle(
  database: Database,
  clinicId: string,
  id: string,
  input: ArticleInput
) {
  return queryOptionalRow<Article>(
    database,
    `UPDATE articles SET title = $3, category = $4, body_html = $5, updated_at = now()
      WHERE clinic_id = $1 AND id = $2 ${RETURNING_SQL}`,
    [clinicId, id, input.title, input.category, input.bodyHtml]
  );
}

export function setArticlePublished(
  database: Database,
  clinicId: string,
  id: string,
  published: boolean
) {
  return queryOptionalRow<Article>(
    database,
    `UPDATE articles SET published_at = CASE WHEN $3 THEN coalesce(published_at, now()) END
      WHERE clinic_id = $1 AND id = $2 ${RETURNING_SQL}`,
    [clinicId, id, published]
  );
}

export function deleteArticle(database: Database, clinicId: string, id: string) {
  return queryOptionalRow<Article>(
    database,
    `DELETE FROM articles WHERE clinic_id = $1 AND id = $2 ${RETURNING_SQL}`,
    [clinicId, id]
  );
}

export async function isPublishedArticle(database: Database, clinicId: string, id: string) {
  const sql = 'SELECT FROM articles WHERE clinic_id = $1 AND id = $2 AND published_at IS NOT NULL';
  return (await executeStatement(database, sql, [clinicId, id])) === 1;
}

export async function setBookmark(
  database: Database,
  userId: string,
  articleId: string,
  bookmarked: boolean
) {
  const sql = bookmarked
    ? 'INSERT INTO bookmarks (user_id, article_id) VALUES ($1, $2) ON CONFLICT DO NOTHING'
    : 'DELETE FROM bookmarks WHERE user_id = $1 AND article_id = $2';
  await executeStatement(database, sql, [userId, articleId]);
}
