import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare const window: Window & { axe: typeof axe };

/** Axe's serious and critical findings. Behind a sheet is a screen that has a stop of its own. */
export async function barriersOn(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const sheet = [...document.querySelectorAll('[role=dialog]')].at(-1);
    const { violations } = await window.axe.run(sheet ?? document, {
      resultTypes: ['violations'],
      preload: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  });
}

/** Text that runs past the side of the window or of its control, where no scrolling reaches it. */
export function clippedTextOn(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const clipped: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      range.selectNode(text);
      const { left, right, width } = range.getBoundingClientRect();
      let frame = text.parentElement;
      if (!width || frame?.closest('[aria-hidden=true], [aria-label^="Plan of"], svg')) continue;
      for (; frame; frame = frame.parentElement) {
        const { overflowX, textOverflow } = getComputedStyle(frame);
        if (overflowX === 'auto' || textOverflow === 'ellipsis') break;
        const edges = frame.getBoundingClientRect();
        // A space at the end of a wrapped line hangs over the edge.
        const hang = 12;
        if (overflowX !== 'visible' && (left < edges.left - 1 || right > edges.right + hang)) {
          clipped.push(text.textContent ?? '');
          break;
        }
      }
    }
    return clipped;
  });
}
