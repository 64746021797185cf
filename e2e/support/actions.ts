import type { Page } from '@playwright/test';
import { differenceInCalendarMonths, format, parse, parseISO } from 'date-fns';
import type { DogearDev } from '../../dev/mobile/browser/createEnvironment';
import type { DevServer } from './devServer';

declare global {
  var dogearDev: DogearDev;
}

/** A string must match the whole label. */
type Label = string | RegExp;

export function findButton(page: Page, name: Label) {
  return page.getByRole('button', { name, exact: true });
}

export function findField(page: Page, name: Label) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Unlike `getByText`, this ignores the screens that are mounted behind the current one. */
export function findText(page: Page, text: Label) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)'));
}

export async function pressButton(page: Page, name: Label) {
  await findButton(page, name).click();
}

/** Chips, segments and the options of a sheet are radio buttons. */
export async function selectOption(page: Page, name: Label) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function toggleCheckbox(page: Page, name: Label) {
  await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function openSettings(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, 'Settings');
}

/** Picks `date`, `2027-03-13`, in the open date picker. */
export async function pickDate(page: Page, date: string) {
  const visibleMonth = await page
    .getByRole('dialog')
    .getByRole('heading', { name: /^\w+ \d{4}$/ })
    .innerText();
  const monthOffset = differenceInCalendarMonths(
    parseISO(date),
    parse(visibleMonth, 'MMMM yyyy', 0),
  );
  for (let step = 0; step < Math.abs(monthOffset); step++) {
    await pressButton(page, monthOffset > 0 ? 'Next month' : 'Previous month');
  }
  await selectOption(page, new RegExp(` ${format(parseISO(date), 'd MMMM yyyy')}$`));
}

/** Picks `time`, `09:30`, in the open time picker. */
export async function pickTime(page: Page, time: string) {
  const [hour, minute] = time.split(':');
  await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: hour }).click();
  await page
    .getByRole('radiogroup', { name: 'Minute' })
    .getByRole('radio', { name: minute })
    .click();
  await pressButton(page, 'Done');
}

export async function setNow(page: Page, now: string) {
  await page.evaluate((value) => globalThis.dogearDev.setNow(value), now);
}

export async function requestLoginCode(page: Page, email: string) {
  await pressButton(page, 'Sign in with email');
  await findField(page, 'Email').fill(email);
  await pressButton(page, 'Send my code');
}

export async function signIn(page: Page, server: DevServer, email: string) {
  await requestLoginCode(page, email);
  await findField(page, '6-digit code').fill(await server.readLoginCode(email));
}

/** From a tab: waits in Settings until no change is waiting, then returns to Today. */
export async function waitUntilSynced(page: Page) {
  await openSettings(page);
  await findText(page, /^Today, \d\d:\d\d$/).waitFor({ timeout: 90_000 });
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
}
