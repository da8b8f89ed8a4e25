import { dateTimeSchema, idSchema, type Page, type PageQuery } from '@cleartide/core';
import { z } from 'zod';
import { createFieldError } from './errors';

const positionSchema = z.tuple([dateTimeSchema, idSchema]);
const START_POSITION = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'] as const;

/** The SQL values for `WHERE (time, id) < ($1, $2) ORDER BY time DESC, id DESC LIMIT $3`. */
export type PageValues = [beforeTime: string, beforeId: string, rowLimit: number];

function decodePosition(cursor: string | undefined): readonly [string, string] {
  if (!cursor) return START_POSITION;
  const position = positionSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!position.success) throw createFieldError('cursor', { reason: 'invalidCursor' });
  return position.data;
}

/** Loads one page of a list that is ordered by time and id, newest first. */
export async function loadPage<Item extends { id: string }>(
  { cursor, limit }: PageQuery,
  getTime: (item: NoInfer<Item>) => string,
  selectRows: (pageValues: PageValues) => Promise<Item[]>
): Promise<Page<Item>> {
  // The extra row shows whether another page follows.
  const rows = await selectRows([...decodePosition(cursor), limit + 1]);
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) return { items, nextCursor: null };
  const position = `${new Date(getTime(lastItem)).toISOString()} ${lastItem.id}`;
  return { items, nextCursor: Buffer.from(position).toString('base64url') };
}

/** Returns one page of a list that is already in memory. Its cursor is an offset. */
export function slicePage<Item>(allItems: Item[], { cursor, limit }: PageQuery): Page<Item> {
  if (cursor && !/^\d{1,9}$/.test(cursor))
    throw createFieldError('cursor', { reason: 'invalidCursor' });
  const start = Number(cursor ?? 0);
  const end = start + limit;
  return {
    items: allItems.slice(start, end),
    nextCursor: end < allItems.length ? String(end) : null,
  };
}
