// Each function runs in the page, so it cannot refer to anything outside its own body.

/** Describes each control that has no role, or a target smaller than 44 by 44. */
export function listInvalidControls(): string[] {
  const controls = document.querySelectorAll(
    ':is(button, input, textarea, [tabindex="0"]):not([inert] *, [type="file"])',
  );
  return [...controls].flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    const name = control.getAttribute('aria-label') ?? control.textContent;
    if (control.matches('div:not([role])')) return [`"${name}" has no role`];
    return Math.round(Math.min(width, height)) < 44 ? [`"${name}" is ${width} by ${height}`] : [];
  });
}

/** Describes each text that is cut off, overflows sideways, or wraps in the middle of a word. */
export function listCutTexts({ allowsWordBreaks = false, textPattern = '' } = {}): string[] {
  function getRects(node: Node, start: number, end: number): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function isClippedSideways(element: Element, rect: DOMRect): boolean {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX } = getComputedStyle(ancestor);
      // The row of recent entries is meant to scroll sideways.
      if (overflowX === 'auto') return false;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside = rect.left < bounds.left - 1 || rect.right > bounds.right + 1;
      if (overflowX !== 'visible' && isOutside) return true;
    }
    return rect.left < 0 || rect.right > window.innerWidth;
  }

  const problems: string[] = [];
  if (document.documentElement.scrollWidth > window.innerWidth)
    problems.push('The page scrolls sideways');

  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    const text = node.textContent;
    if (element.closest('[inert], textarea') || !new RegExp(textPattern).test(text)) continue;

    // Only an entry's note and tags are abridged in a list.
    const isAbridged =
      getComputedStyle(element).overflowY !== 'visible' &&
      element.scrollHeight > element.clientHeight + 1;
    if (isAbridged && !element.closest('[data-testid="entry-row"]'))
      problems.push(`"${text}" is abridged`);

    // A no-break space joins an amount to its symbol. Japanese may wrap after any character.
    for (const { 0: word, index } of text.matchAll(
      /[\u3000-\u9fff\uff00-\uffef]|[^ \n\u00ad\u3000-\u9fff\uff00-\uffef-]+/gu,
    )) {
      const rects = getRects(node, index, index + word.length);
      if (rects.some((rect) => isClippedSideways(element, rect)))
        problems.push(`"${word}" is clipped`);
      const isBroken = rects.some((rect) => rect.top >= rects[0].bottom - 4);
      if (isBroken && !allowsWordBreaks) problems.push(`"${word}" wraps mid-word`);
    }
  }
  return problems;
}
