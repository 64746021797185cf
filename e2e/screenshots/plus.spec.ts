import type { Page } from '@playwright/test';
import type { BillingOutcome } from '../../dev/mobile/devSettings';
import {
  findButton,
  findText,
  openTab,
  pressButton,
  selectOption,
  setNow,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

async function setBillingOutcome(page: Page, billing: BillingOutcome) {
  await page.evaluate((settings) => globalThis.dogearDev.updateSettings(settings), { billing });
}

async function openSubscription(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, 'Subscription');
}

test('Paywall and Subscription', async ({ openApp }) => {
  const page = await openApp({ parameters: { billing: 'cancel' } });
  await setNow(page, '2027-03-12T10:20');
  await openSubscription(page);
  await captureScreen(page, 'subscription-trial');

  await pressButton(page, 'See the plans');
  await expect(findButton(page, 'Continue with yearly')).toBeVisible();
  await captureScreen(page, 'paywall');

  await pressButton(page, 'Continue with yearly');
  await expect(findText(page, /Nothing was charged/)).toBeVisible();
  await captureScreen(page, 'paywall-cancelled');

  await pressButton(page, 'Restore purchases');
  await expect(findText(page, /no subscription to restore/)).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');

  await setBillingOutcome(page, 'refuse');
  await selectOption(page, /^Monthly/);
  await pressButton(page, 'Continue with monthly');
  await expect(findText(page, /couldn’t take that payment/)).toBeVisible();
  await captureScreen(page, 'paywall-refused');

  await setBillingOutcome(page, 'grant');
  await pressButton(page, 'Continue with monthly');
  await expect(findText(page, /^Paid until/)).toBeVisible();
  await captureScreen(page, 'subscription-active');
});

test('Free tier, Terms and Privacy', async ({ openApp }) => {
  const page = await openApp({ parameters: { billing: 'noPlans' } });
  await setNow(page, '2027-03-18T10:20');
  await openSubscription(page);
  await captureScreen(page, 'subscription-free');

  for (const title of ['Terms', 'Privacy']) {
    await pressButton(page, title);
    await captureScreen(page, title.toLowerCase());
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'See the plans');
  await expect(findText(page, /aren’t available yet/)).toBeVisible();
  await captureScreen(page, 'paywall-no-plans');
});

test('Paywall with an unresponsive store', async ({ openApp }) => {
  const page = await openApp();
  const billing = await page.evaluateHandle(() => globalThis.dogearDev.services.billing);
  await openSubscription(page);

  await billing.evaluate((fake) => void (fake.purchase = () => new Promise(() => undefined)));
  await pressButton(page, 'See the plans');
  await pressButton(page, 'Continue with yearly');
  await expect(findButton(page, 'Waiting for the store…')).toBeVisible();
  await captureScreen(page, 'paywall-purchasing');
  await pressButton(page, 'Close');

  await billing.evaluate(
    (fake) => void (fake.getPlans = () => Promise.reject(new Error('Store is unreachable'))),
  );
  await pressButton(page, 'See the plans');
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'paywall-unreachable');

  await billing.evaluate((fake) => void (fake.getPlans = () => new Promise(() => undefined)));
  await pressButton(page, 'Try again');
  await expect(findText(page, 'Finding the prices…')).toBeVisible();
  await captureScreen(page, 'paywall-loading');
});

test('Today after the trial', async ({ openApp }) => {
  const page = await openApp();
  await setNow(page, '2027-03-18T10:20');
  await expect(findButton(page, 'Got it')).toBeVisible();
  await captureScreen(page, 'today-trial-ended');

  await openTab(page, 'More');
  await expect(findButton(page, /^Meals, .+, With Plus$/)).toBeVisible();
  await captureScreen(page, 'more-locked');
});
