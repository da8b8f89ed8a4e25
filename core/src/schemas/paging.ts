import { z } from 'zod';
import { createIntegerRangeSchema, createTextSchema } from './primitives';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const pageQuerySchema = z.object({
  cursor: createTextSchema(200).optional(),
  limit: z.coerce
    .number()
    .pipe(createIntegerRangeSchema(1, MAX_PAGE_SIZE))
    .default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

/** Follows `nextCursor` to the end of a list and returns every item. */
export async function collectPages<Item>(
  fetchPage: (query: PageQuery) => Promise<Page<Item>>
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
