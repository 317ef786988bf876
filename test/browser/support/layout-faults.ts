/** Runs in the page. Lists text that is cut off, overlaps or breaks in mid-word, and small targets. */
export function findLayoutFaults() {
  const SLACK = 1.5;
  const TARGET = 48;
  /** Longer than any word of ours: a user's unbroken text has to break somewhere. */
  const LONGEST_WORD = 16;
  const faults = new Set();
  const screen = document.querySelector('main');
  const scope = [...screen.querySelectorAll('[role=dialog]')].at(-1) ?? screen;

  const ancestorsOf = (element) =>
    element === screen ? [screen] : [element, ...ancestorsOf(element.parentElement)];
  const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  const isWholeScreen = (element) => element.clientHeight > screen.clientHeight * 0.7;
  // A screen behind this one is hidden whole; a decoration is hidden only from screen readers.
  const isOnShow = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !ancestorsOf(element).some((each) => each.ariaHidden === 'true' && isWholeScreen(each));

  const words = [];
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!isOnShow(node.parentElement)) continue;
    const ancestors = ancestorsOf(node.parentElement);
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lines.size > 1 && word.length <= LONGEST_WORD) faults.add(`“${word}” breaks in mid-word`);

      for (const { left, right, top, bottom, height } of range.getClientRects()) {
        // A line's box is taller than its letters.
        const ink = { left, right, top: top + height * 0.15, bottom: bottom - height * 0.15 };
        words.push({ word, ink, ancestors, scroller: ancestors.find(scrolls) });
      }
    }
  }

  for (const { word, ink, ancestors, scroller } of words) {
    for (const element of ancestors) {
      if (/inline|contents/.test(getComputedStyle(element).display)) continue;
      const box = element.getBoundingClientRect();
      const beside = ink.left < box.left - SLACK || ink.right > box.right + SLACK;
      const beyond = ink.top < box.top - SLACK || ink.bottom > box.bottom + SLACK;
      // Rows pull their outer buttons into the margin, so only a box with an edge can be overrun.
      const { overflowX, borderLeftWidth } = getComputedStyle(element);
      const hasEdge =
        overflowX !== 'visible' || borderLeftWidth !== '0px' || element === ancestors[0];
      if (hasEdge && (beside || (beyond && element !== scroller)))
        faults.add(`“${word}” is cut off`);
      if (element === scroller) break;
    }
    if (scroller && scroller.scrollHeight > scroller.clientHeight && scroller.clientHeight < 160) {
      faults.add('too little room is left to scroll in');
    }
  }

  const across = (a, b, from, to) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]) > SLACK;
  words.forEach((one, index) => {
    for (const other of words.slice(index + 1)) {
      const meet =
        across(one.ink, other.ink, 'left', 'right') && across(one.ink, other.ink, 'top', 'bottom');
      if (meet && one.scroller === other.scroller)
        faults.add(`“${one.word}” overlaps “${other.word}”`);
    }
  });

  const controls = '[role=button], [role=checkbox], [role=radio], [role=tab], input, textarea';
  for (const control of [...scope.querySelectorAll(controls)].filter(isOnShow)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < TARGET - 0.5)
      faults.add(`“${control.ariaLabel}” is too small to press`);
  }
  return [...faults];
}
