import type { Page } from '@playwright/test';

/** Resolves once the document has not changed for a few frames, or after a second of changes. */
export async function waitForRender(page: Page) {
  await page.evaluate(async () => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    for (let frame = 0; frame < 60 && unchangedFrameCount < 5; frame++, unchangedFrameCount++) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}
