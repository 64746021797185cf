import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import { SLOW_PURCHASE_DELAY_MS } from '../../../../dev/mobile/fakes/billing';
import {
  advanceTimers,
  enterText,
  EXPIRED_TRIAL,
  findHeading,
  performAction,
  pressButton,
  pressControl,
  renderApp,
  resumeApp,
} from '../../../test/renderApp';
import { NO_ENTITLEMENT } from '../../domain/plus/entitlement';
import { unavailableBilling } from '../../services/device/billing';

const rejectRequest = () => Promise.reject(new Error('Store is unreachable'));

function renderLockedScreen(billingOverrides?: object) {
  return renderApp({
    route: ['Shopping'],
    account: EXPIRED_TRIAL,
    prepare: ({ services }) => Object.assign(services.billing, billingOverrides),
  });
}

function renderReadOnlyScreen() {
  return renderApp({
    route: ['Shopping'],
    account: EXPIRED_TRIAL,
    records: [buildTestRecord('shoppingItem')],
  });
}

/** The subscription is paid until 10 April 2027, 10:20. */
async function renderActiveSubscription() {
  const app = await renderApp({
    route: ['Subscription'],
    account: EXPIRED_TRIAL,
    prepare: ({ services }) => services.billing.purchase('monthly'),
  });
  await screen.findByText('Plus is active');
  return app;
}

describe('the guard', () => {
  it('locks an open screen when the trial ends offline', async () => {
    const { setNow } = await renderApp({ route: ['Shopping'] });
    await findHeading('Shopping');

    await setNow('2027-03-17T10:20');

    expect(await findHeading('Dogear Plus')).toBeOnTheScreen();
  });

  it('shows existing data under a banner without Plus', async () => {
    await renderReadOnlyScreen();

    expect(await screen.findByText('Milk')).toBeOnTheScreen();
    expect(screen.getByText(/^Plus has ended/)).toBeOnTheScreen();
  });

  it('opens the paywall in place of a write', async () => {
    const { readRecords } = await renderReadOnlyScreen();

    await pressControl('checkbox', 'Milk');

    expect(await findHeading('Dogear Plus')).toBeOnTheScreen();
    expect(await readRecords('shoppingItem')).toMatchObject([{ checked: false }]);
  });
});

describe('the paywall', () => {
  it('preselects the yearly plan', async () => {
    await renderLockedScreen();

    expect(
      await screen.findByRole('radio', { name: 'Yearly, €23.99, €2.00 a month' }),
    ).toBeChecked();
  });

  it('states the renewal terms of the selected plan', async () => {
    await renderLockedScreen();

    await pressControl('radio', /^Monthly,/);

    expect(screen.getByText('Renews at €2.99 a month until you cancel.')).toBeOnTheScreen();
  });

  it('offers no purchase with the production billing', async () => {
    await renderLockedScreen(unavailableBilling);

    expect(await screen.findByText(/^Subscriptions aren’t available yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Continue/ })).not.toBeOnTheScreen();
  });

  it('loads the plans again after an error', async () => {
    const { services } = await renderLockedScreen({ getPlans: rejectRequest });
    await screen.findByText(/can’t reach the store/);
    services.billing.getPlans = async () => [{ id: 'monthly', priceCents: 299, currency: 'EUR' }];

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Continue with monthly' })).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'Paying and cancelling'],
    ['Privacy', 'What housemates see'],
  ])('links to %s', async (title, expectedHeading) => {
    await renderLockedScreen();

    await pressControl('link', title);

    expect(await findHeading(expectedHeading)).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('unlocks the screen', async () => {
    await renderLockedScreen();

    await pressButton('Continue with yearly');

    expect(await findHeading('Shopping')).toBeOnTheScreen();
  });

  it('returns to an editor that locked while open, with its unsaved text', async () => {
    const { setNow } = await renderApp({ route: ['DeckEditor', {}] });
    await enterText('Name', 'Irregular verbs');
    await setNow('2027-03-17T10:20');

    await pressButton('Continue with yearly');

    expect(await screen.findByDisplayValue('Irregular verbs')).toBeOnTheScreen();
  });

  it('returns to a read-only screen, which then accepts writes', async () => {
    const { readRecords } = await renderReadOnlyScreen();
    await pressButton('See Plus');

    await pressButton('Continue with yearly');
    await pressControl('checkbox', 'Milk');

    expect(await readRecords('shoppingItem')).toMatchObject([{ checked: true }]);
  });

  it.each([
    ['cancel', /^No problem/],
    ['refuse', /^The store couldn’t take that payment/],
  ])(
    'stays on the paywall with a message after the outcome %s',
    async (outcome, expectedMessage) => {
      const { services } = await renderLockedScreen();
      services.billing.setOutcome(outcome);

      await pressButton('Continue with yearly');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Continue with yearly' })).toBeEnabled();
    },
  );

  it('reports an unreachable store', async () => {
    await renderLockedScreen({ purchase: rejectRequest });

    await pressButton('Continue with yearly');

    expect(await screen.findByText(/can’t reach the store/)).toBeOnTheScreen();
  });

  describe('that is slow, with the paywall closed', () => {
    async function startSlowPurchase() {
      const { services } = await renderApp({ route: ['Subscription'] });
      services.billing.setOutcome('slow');
      await pressButton('See the plans');
      await pressButton('Continue with yearly');
      await pressButton('Close');
    }

    it('blocks a second purchase', async () => {
      await startSlowPurchase();

      await pressButton('See the plans');

      expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    });

    it('is still granted', async () => {
      await startSlowPurchase();

      await advanceTimers(SLOW_PURCHASE_DELAY_MS);

      expect(await screen.findByText('Plus is active')).toBeOnTheScreen();
    });
  });

  it('is not overwritten by a refresh that started before it', async () => {
    let resolveRefresh;
    const refreshPromise = new Promise((resolve) => (resolveRefresh = resolve));
    await renderApp({
      route: ['Subscription'],
      prepare: ({ services }) =>
        Object.assign(services.billing, { entitlement: () => refreshPromise }),
    });
    await pressButton('See the plans');
    await pressButton('Continue with yearly');

    await performAction(() => resolveRefresh(NO_ENTITLEMENT));

    expect(screen.getByText('Plus is active')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('unlocks a subscription purchased on another device', async () => {
    const { services } = await renderLockedScreen();
    await services.billing.purchase('yearly');

    await pressButton('Restore purchases');

    expect(await findHeading('Shopping')).toBeOnTheScreen();
  });

  it('reports that there is no subscription', async () => {
    await renderLockedScreen();

    await pressButton('Restore purchases');

    expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
  });

  it('clears its message after a purchase', async () => {
    await renderApp({ route: ['Subscription'] });
    await pressButton('Restore purchases');
    await screen.findByText(/no subscription to restore/);

    await pressButton('See the plans');

    await pressButton('Continue with yearly');
    await screen.findByText('Plus is active');

    expect(screen.queryByText(/no subscription to restore/)).not.toBeOnTheScreen();
  });
});

describe('a subscription', () => {
  it('shows the end of the paid period', async () => {
    await renderActiveSubscription();

    expect(screen.getByText(/^Paid until 10 Apr 2027/)).toBeOnTheScreen();
  });

  it("opens the store's subscription page", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderActiveSubscription();

    await pressButton('Change or cancel in the store');

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\/account\/subscriptions$/));
  });

  it('persists across a relaunch while the store is unreachable', async () => {
    const { services, relaunchApp } = await renderActiveSubscription();
    services.billing.entitlement = rejectRequest;

    await relaunchApp();
    await pressControl('tab', 'More');

    expect(await screen.findByText('Plus is active')).toBeOnTheScreen();
  });

  it('ends on foreground after a refund', async () => {
    const { services } = await renderActiveSubscription();
    services.billing.entitlement = async () => NO_ENTITLEMENT;

    await resumeApp();

    expect(await screen.findByText('Free planner')).toBeOnTheScreen();
  });

  it('reads a renewal when the paid period ends', async () => {
    const { services, setNow } = await renderActiveSubscription();
    await setNow('2027-04-10T10:00');
    await services.billing.purchase('monthly');

    await setNow('2027-04-10T10:20');

    expect(await screen.findByText(/^Paid until 10 May 2027/)).toBeOnTheScreen();
  });
});

it.each([
  ['2027-03-12T08:00', 'Plus trial · 5 days left'],
  ['2027-03-17T08:00', 'Plus trial · ends today'],
  ['2027-03-18T08:00', 'Free planner'],
])('labels the entitlement at %s as "%s"', async (now, expectedLabel) => {
  const { setNow } = await renderApp({ route: ['Tabs', { screen: 'More' }] });

  await setNow(now);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
