/** Runs in the page. Lists text that is cut, split inside a word or overlapped, and controls under 44 points. */
export function findLayoutFaults() {
  const TOLERANCE = 1.5;
  const faults = [];
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [role=img]');

  function findScrollParent(element) {
    const { overflowX, overflowY } = getComputedStyle(element);
    if (element === document.body || [overflowX, overflowY].includes('auto')) return element;
    return findScrollParent(element.parentElement);
  }

  function listWordBoxes(textNode) {
    return [...textNode.data.matchAll(/[\p{L}\d]+/gu)].map((match) => {
      const range = new Range();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return { word: match[0], rects: [...range.getClientRects()] };
    });
  }

  const words = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement.closest('[dir=auto]');
    if (!element || !isShown(element)) continue;
    // Text with a line limit ends in an ellipsis by design.
    if (getComputedStyle(element).textOverflow === 'ellipsis') continue;
    const scrollParent = findScrollParent(element);
    const scrollsHorizontally = getComputedStyle(scrollParent).overflowX === 'auto';
    for (const { word, rects } of listWordBoxes(walker.currentNode)) {
      const [rect] = rects;
      if (!rect) continue;
      if (rects.length > 1) faults.push(`split: ${word}`);
      if (!scrollsHorizontally && (rect.left < 0 || rect.right > innerWidth))
        faults.push(`off screen: ${word}`);
      words.push({ word, rect, element, scrollParent });
    }
  }

  for (const [index, first] of words.entries()) {
    for (const second of words.slice(index + 1)) {
      if (first.element === second.element || first.scrollParent !== second.scrollParent) continue;
      const width =
        Math.min(first.rect.right, second.rect.right) - Math.max(first.rect.left, second.rect.left);
      const height =
        Math.min(first.rect.bottom, second.rect.bottom) - Math.max(first.rect.top, second.rect.top);
      if (width > TOLERANCE && height > TOLERANCE) faults.push(`overlap: ${first.word}, ${second.word}`);
    }
  }

  const controls = 'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  for (const control of [...document.querySelectorAll(controls)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 44 - 0.5) faults.push(`small target: ${control.ariaLabel}`);
    if (!control.ariaLabel) faults.push(`no label: ${control.textContent}`);
  }
  return faults;
}
