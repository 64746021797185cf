import { screen } from '@testing-library/react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import { buildErrorResponse, serveRoutes } from '../../../test/fakeApi';
import {
  buildTestAccount,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const newAccount = buildTestAccount(new Date(), { displayName: '', hasCompletedSetup: false });

const authRoutes = {
  'POST /auth/code': () => new Response(null, { status: 204 }),
  'POST /auth/verify': ({ code }) =>
    code === '123456'
      ? Response.json({ token: 'token', account: newAccount })
      : buildErrorResponse(400, 'invalid_code'),
};

async function submitEmail(email: string) {
  await pressButton('Sign in with email');
  await enterText('Email', email);
  await pressButton('Send my code');
}

async function openCodeScreen() {
  const { services } = await renderApp({ account: null });
  const requests = serveRoutes(services, authRoutes);
  await submitEmail(' Mia@Example.com ');
  return requests;
}

describe('Welcome', () => {
  it('starts in the device language', async () => {
    await renderApp({
      account: null,
      prepare: ({ services }) =>
        services.localization.updateSettings({ languageTags: ['nl-NL', 'pl-PL'] }),
    });

    expect(await screen.findByRole('button', { name: 'Zaloguj się e-mailem' })).toBeOnTheScreen();
  });

  it('switches to the picked language', async () => {
    await renderApp({ account: null });

    await pressButton(/^Language/);
    await pressControl('radio', 'Italiano');

    expect(await screen.findByRole('button', { name: 'Accedi con l’email' })).toBeOnTheScreen();
  });
});

describe('email', () => {
  it('is sent trimmed and in lower case', async () => {
    const requests = await openCodeScreen();

    expect(requests[0].body).toEqual({ email: 'mia@example.com', locale: 'en' });
  });

  it('shows a network error when the server is unreachable', async () => {
    await renderApp({ account: null });

    await submitEmail('mia@example.com');

    expect(await screen.findByText(/can’t reach Dogear/)).toBeOnTheScreen();
  });
});

describe('login code', () => {
  it('leads a new account to Setup when it is pasted with a space', async () => {
    await openCodeScreen();

    await enterText('6-digit code', '123 456');

    expect(await screen.findByText('Let’s set up your term')).toBeOnTheScreen();
  });

  it('offers a new one when it is wrong', async () => {
    await openCodeScreen();

    await enterText('6-digit code', '000000');

    expect(await screen.findByText("That code didn't work, want a new one?")).toBeOnTheScreen();
  });

  it('is cleared when it is wrong', async () => {
    await openCodeScreen();

    await enterText('6-digit code', '000000');
    await screen.findByText(/^That code didn't work/);

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('is sent again on request', async () => {
    const requests = await openCodeScreen();

    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way.');

    expect(requests.map(({ route }) => route)).toEqual(['POST /auth/code', 'POST /auth/code']);
  });
});

describe('Setup', () => {
  it('stores the suggested semester with "Add classes"', async () => {
    const { readRecords } = await renderApp({ account: newAccount });

    await pressButton('Add classes');

    expect(await readRecords('semester')).toMatchObject([
      { start: '2027-02-01', end: '2027-07-31' },
    ]);
  });

  it('continues to the timetable when the first class editor closes', async () => {
    await renderApp({ account: newAccount });
    await pressButton('Add classes');

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'Timetable' })).toBeOnTheScreen();
  });

  it('keeps the name when it is skipped', async () => {
    await renderApp({ account: newAccount });
    await enterText('Your name', 'Jo');

    await pressButton('Skip');

    expect(await screen.findByText('Good morning, Jo')).toBeOnTheScreen();
  });
});

describe('the first-use checklist', () => {
  it('offers only the steps that are still open after Setup', async () => {
    await renderApp({ account: newAccount, records: [buildTestRecord('class')] });

    await pressButton('Skip');

    expect(
      await screen.findByRole('button', { name: 'Add an exam or assignment' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Fill in your timetable' })).toBeNull();
  });

  it('can be hidden', async () => {
    await renderApp({ account: newAccount });
    await pressButton('Skip');

    await pressButton('Hide');

    expect(screen.queryByText('First steps')).toBeNull();
  });
});

describe('an expired token', () => {
  const prepare = ({ services }) =>
    serveRoutes(services, { 'POST /sync': () => buildErrorResponse(401, 'unauthorized') });

  it('keeps the local data on screen', async () => {
    await renderApp({ prepare, records: [buildTestRecord('deadline')] });

    await screen.findByRole('button', { name: 'Sign in again' });

    expect(screen.getByText('Genetics')).toBeOnTheScreen();
  });
});
