/** Runs in the page. Returns one line for each cut number, overflowing text, small target or unreachable control. */
export function listLayoutFaults(saveLabel) {
  const MIN_TARGET_SIZE = 48;
  const faults = [];
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const listShown = (selector) => [...document.querySelectorAll(selector)].filter(isShown);
  const fitsWidth = ({ left, right }) => left >= -1 && right <= innerWidth + 1;
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (textNodes.nextNode()) {
    const node = textNodes.currentNode;
    if (!isShown(node.parentElement) || scrollsSideways(node.parentElement)) continue;
    const range = document.createRange();
    range.selectNode(node);
    if (!fitsWidth(range.getBoundingClientRect())) faults.push(`text overflows: ${node.data}`);

    for (const { index, 0: number } of node.data.matchAll(
      /(?<![\w-])[+−]?\d[\d.,/:]*\d(?![\w@-])/g
    )) {
      range.setStart(node, index);
      range.setEnd(node, index + number.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        faults.push(`number is split: ${number}`);
    }
  }

  for (const input of listShown('input[inputmode="numeric"], input[inputmode="decimal"]')) {
    if (input.scrollWidth > input.clientWidth) faults.push(`number is cut: ${input.ariaLabel}`);
  }
  for (const control of listShown(
    '[role="button"], [role="radio"], [role="tab"], [role="switch"]'
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE)
      faults.push(`target is ${width}x${height}: ${control.ariaLabel ?? control.textContent}`);
  }
  for (const control of listShown(`[role="tab"], [aria-label="${saveLabel}"]`)) {
    const box = control.getBoundingClientRect();
    if (!fitsWidth(box) || box.bottom > innerHeight)
      faults.push(`control is off screen: ${control.ariaLabel}`);
  }
  return faults;
}
