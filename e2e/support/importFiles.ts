import type { Page } from '@playwright/test';
import { readImportFile } from '../../dev/fixtures/readImportFile';
import { openTab, pressButton } from './actions';

/** Picks a file on an import screen. Without `text`, it is the fixture of that name. */
export async function chooseFile(page: Page, name: string, text = readImportFile(name)) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export async function openDecks(page: Page) {
  await openTab(page, 'Study');
  await pressButton(page, /^Flashcards,/);
}

export async function openCalendarImport(page: Page) {
  await openTab(page, 'Calendar');
  await pressButton(page, 'Timetable');
  await pressButton(page, 'Import a calendar');
}
