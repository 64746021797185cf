import { screen, waitFor } from '@testing-library/react-native';
import { serveRoutes } from '../../../test/fakeApi';
import { enterText, pressButton, pressControl, renderApp } from '../../../test/renderApp';

const route = ['Settings'];

it('keeps a name that was edited offline after a relaunch', async () => {
  const { relaunchApp } = await renderApp({ route: ['ProfileEditor'] });
  await enterText('Your name', 'Jo');
  await pressButton('Save');

  await relaunchApp();

  expect(await screen.findByText('Good morning, Jo')).toBeOnTheScreen();
});

it('applies the palette of the selected theme and mode', async () => {
  await renderApp({ route });

  await pressControl('radio', 'Mist');
  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#E7EEF3' });
});

it('opens the privacy policy', async () => {
  await renderApp({ route });

  await pressButton('Privacy');

  expect(await screen.findByText(/^No ads, no analytics/)).toBeOnTheScreen();
});

describe('signing out', () => {
  it('deletes the local database', async () => {
    const { services } = await renderApp({ route });
    await screen.findByText('Not yet');

    await pressButton('Sign out');

    await waitFor(() => expect(services.sqlite.listFileNames()).toEqual([]));
  });

  it('asks for confirmation when a change is unsynced', async () => {
    await renderApp({ route });
    await pressControl('radio', 'Blush');
    await screen.findByText(/1 change waiting/);

    await pressButton('Sign out');

    expect(screen.getByText(/1 change is only on this phone/)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('returns to Welcome once the server has deleted it', async () => {
    const { services } = await renderApp({ route });
    serveRoutes(services, { 'DELETE /account': () => new Response(null, { status: 204 }) });

    await pressButton('Delete account');
    await pressButton('Delete everything');

    expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeOnTheScreen();
  });

  it('sends the UTC offset of the device', async () => {
    const { services } = await renderApp({ route });
    const requests = serveRoutes(services, {
      'DELETE /account': () => new Response(null, { status: 204 }),
    });

    await pressButton('Delete account');
    await pressButton('Delete everything');

    await screen.findByRole('button', { name: 'Sign in with email' });
    expect(requests).toEqual([{ route: 'DELETE /account', query: { utcOffsetMinutes: '60' } }]);
  });

  it('tells a subscriber that the subscription continues', async () => {
    await renderApp({ route, prepare: ({ services }) => services.billing.purchase('monthly') });

    await pressButton('Delete account');

    expect(screen.getByText(/subscription keeps renewing/)).toBeOnTheScreen();
  });

  it('keeps the local database when offline', async () => {
    const { services } = await renderApp({ route });

    await pressButton('Delete account');
    await pressButton('Delete everything');
    await screen.findByText(/can’t reach Dogear/);

    expect(services.sqlite.listFileNames()).toHaveLength(1);
  });
});
