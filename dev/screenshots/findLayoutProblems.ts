import type { Page } from 'playwright-core';

// These two functions run in the page, so they can refer to nothing outside themselves.

function findControlProblems(): string[] {
  const controls = [...document.querySelectorAll<HTMLElement>('[tabindex="0"], input, textarea')];
  return controls.flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    if (width * height === 0 || control.closest('[aria-hidden="true"]')) {
      return [];
    }
    if (!control.ariaLabel || !(control.role || control.matches('input, textarea'))) {
      return [`No role or label: ${control.innerText}`];
    }
    const shortestSide = Math.round(Math.min(width, height));
    return shortestSide < 44 ? [`Target of ${shortestSide} pt: ${control.ariaLabel}`] : [];
  });
}

function findSplitWords(): string[] {
  const problems: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\p{L}\p{M}\d.,$]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = [...range.getClientRects()]
        .filter(({ width }) => width > 0)
        .map(({ top }) => Math.round(top));
      // After a soft hyphen, the range includes the hyphen drawn on the previous line.
      if (new Set(lineTops).size > 1 && node.textContent?.[index - 1] !== '\u00ad') {
        problems.push(`Split across lines: ${word}`);
      }
    }
  }
  return problems;
}

/** Finds controls without a role, a label or a 44 pt target, and words or amounts that split. */
export async function findLayoutProblems(page: Page): Promise<string[]> {
  return [
    ...new Set([
      ...(await page.evaluate(findControlProblems)),
      ...(await page.evaluate(findSplitWords)),
    ]),
  ];
}
