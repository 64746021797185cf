import { expect, type Page } from '@playwright/test';
import type * as Axe from 'axe-core';
import { waitForRender } from './waitForRender';

declare const axe: typeof Axe;

const NARROW_VIEWPORT = { width: 320, height: 640 };
const LONG_WORD_LANGUAGES = ['de', 'pl'];

/** These rules are about a browser's Tab key. On a phone, a hidden view cannot take focus. */
const KEYBOARD_RULES = {
  'aria-hidden-focus': { enabled: false },
  'scrollable-region-focusable': { enabled: false },
};

export async function checkAccessibility(page: Page, name: string) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const violations = await page.evaluate(async (rules) => {
    // Only the browser build of expo-checkbox renders an input inside the labelled control.
    for (const input of document.querySelectorAll<HTMLElement>(
      '[aria-hidden] input[type=checkbox]',
    ))
      input.inert = true;
    const results = await axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      resultTypes: ['violations'],
      rules,
    });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`),
    );
  }, KEYBOARD_RULES);
  expect.soft(violations, `axe violations on ${name}`).toEqual([]);
}

/** Lists the texts that are cut off, run off the screen, or break inside a word. Runs in the page. */
function listClippedTexts() {
  function isInsideHorizontalScroller(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInsideHorizontalScroller(element.parentElement))
    );
  }

  function hasBrokenWord(node: Node) {
    return [...(node.nodeValue ?? '').matchAll(/\p{L}+/gu)].some((word) => {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return range.getClientRects().length > 1;
    });
  }

  return [
    ...document.querySelectorAll<HTMLElement>(
      '[dir]:not(input, textarea, [aria-hidden="true"], [aria-hidden="true"] *)',
    ),
  ]
    .filter(
      (element) => element.firstChild?.nodeType === Node.TEXT_NODE && element.checkVisibility(),
    )
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isOffScreen =
        (left < -1 || right > innerWidth + 1) && !isInsideHorizontalScroller(element);
      const isCutOff =
        getComputedStyle(element).overflowX !== 'visible' &&
        (element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 6);
      return isOffScreen || isCutOff || [...element.childNodes].some(hasBrokenWord);
    })
    .map((element) => element.textContent ?? '');
}

async function changeLanguage(page: Page, language: string) {
  await page.evaluate((value) => void globalThis.dogearDev.i18n.changeLanguage(value), language);
  await waitForRender(page);
}

/** A student's own text may end in an ellipsis, so only text that changes with the language counts. */
export async function checkNarrowLayout(page: Page, name: string) {
  const viewport = page.viewportSize() ?? NARROW_VIEWPORT;
  const { initialLanguage, initialText } = await page.evaluate(() => ({
    initialLanguage: globalThis.dogearDev.i18n.language,
    initialText: document.body.textContent ?? '',
  }));
  await page.setViewportSize(NARROW_VIEWPORT);

  for (const language of LONG_WORD_LANGUAGES) {
    await changeLanguage(page, language);
    const clippedTexts = (await page.evaluate(listClippedTexts)).filter(
      (text) => !initialText.includes(text),
    );
    if (clippedTexts.length > 0)
      await page.screenshot({ path: `screenshots/${name}.${language}.png` });
    expect.soft(clippedTexts, `clipped text in screenshots/${name}.${language}.png`).toEqual([]);
  }

  await page.setViewportSize(viewport);
  await changeLanguage(page, initialLanguage);
}
