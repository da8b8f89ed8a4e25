import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { sumHeights, type Block } from './blocks';

/** Yields each run of blocks that must share a page. */
function* groupBlocks(blocks: Iterable<Block>): Generator<Block[]> {
  let group: Block[] = [];
  for (const block of blocks) {
    group.push(block);
    if (block.keepWithNext) continue;
    yield group;
    group = [];
  }
  yield group;
}

/**
 * Distributes `blocks` over pages of `pageHeight`. Every page but the first starts with
 * `runningHeader`. `blocks` is consumed lazily, and the event loop runs between its items.
 */
export async function paginateBlocks(
  blocks: Iterable<Block>,
  runningHeader: Block[],
  pageHeight: number
): Promise<Block[][]> {
  let page: Block[] = [];
  const pages = [page];
  for (const group of groupBlocks(blocks)) {
    await yieldToEventLoop();
    if (sumHeights(page) + sumHeights(group) <= pageHeight) {
      page.push(...group);
      continue;
    }
    const visibleBlocks = group.slice(group.findIndex(({ draw }) => draw));
    page = [...runningHeader, ...(visibleBlocks[0]?.repeatedHeader ?? []), ...visibleBlocks];
    pages.push(page);
  }
  return pages;
}
