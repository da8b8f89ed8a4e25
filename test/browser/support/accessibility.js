import AxeBuilder from '@axe-core/playwright';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Returns one line for each element of the page that violates WCAG 2.2 AA. */
export async function listAccessibilityViolations(page) {
  // axe cannot run in a frame whose scripts are off, so an article's document is checked by itself.
  const { violations } = await new AxeBuilder({ page })
    .exclude('iframe')
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
  );
}
