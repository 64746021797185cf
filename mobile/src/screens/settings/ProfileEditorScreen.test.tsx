import { screen, waitFor } from '@testing-library/react-native';
import { buildSyncResponse } from '../../../test/buildSyncResponse';
import { buildErrorResponse, serveRoutes } from '../../../test/fakeApi';
import { performAction, pressButton, renderApp } from '../../../test/renderApp';

const ROUTES = {
  'POST /sync': () => buildSyncResponse(),
  'POST /media': () => Response.json({ url: '/media/1' }),
  'DELETE /account/avatar': () => new Response(null, { status: 204 }),
};

async function renderWithPickedPhoto() {
  const app = await renderApp({ route: ['Settings'] });
  app.services.images.setPickedImage(new Blob(['jpeg']));
  await pressButton(/^Mia,/);
  await pressButton('Add a photo');
  expect(app.services.images.storedImages.size).toBe(1);
  return app;
}

async function removePhoto() {
  await pressButton(/^Mia,/);
  await pressButton('Remove photo');
  await pressButton('Save');
}

function listAvatarRoutes(requests) {
  return requests.map(({ route }) => route).filter((route) => route !== 'POST /sync');
}

describe('the avatar queue', () => {
  it('uploads a photo that was saved offline after a relaunch', async () => {
    const { services, relaunchApp } = await renderWithPickedPhoto();
    await pressButton('Save');
    const requests = serveRoutes(services, { 'POST /media': ROUTES['POST /media'] });

    await relaunchApp();

    await waitFor(() => expect(listAvatarRoutes(requests)).toEqual(['POST /media']));
  });

  it('uploads a photo that was saved offline on reconnect', async () => {
    const { services } = await renderWithPickedPhoto();
    await pressButton('Save');
    const requests = serveRoutes(services, ROUTES);

    await performAction(services.network.emitReconnect);

    await waitFor(() => expect(listAvatarRoutes(requests)).toEqual(['POST /media']));
  });

  it('sends a removal only after the upload that is in flight', async () => {
    const { services } = await renderWithPickedPhoto();
    let resolveUpload;
    const requests = serveRoutes(services, {
      ...ROUTES,
      'POST /media': () => new Promise((resolve) => (resolveUpload = resolve)),
    });
    await pressButton('Save');
    await removePhoto();
    expect(listAvatarRoutes(requests)).toEqual(['POST /media']);

    await performAction(() => resolveUpload(ROUTES['POST /media']()));

    await waitFor(() =>
      expect(listAvatarRoutes(requests)).toEqual(['POST /media', 'DELETE /account/avatar']),
    );
  });

  it('discards a photo that the server rejects', async () => {
    const { services } = await renderWithPickedPhoto();
    serveRoutes(services, { 'POST /media': () => buildErrorResponse(400, 'invalid_image') });

    await pressButton('Save');

    expect(await screen.findByText(/couldn’t use that photo/)).toBeOnTheScreen();
    expect(services.images.storedImages.size).toBe(0);
  });
});

describe('the local file', () => {
  it('is deleted with a discarded draft', async () => {
    const { services } = await renderWithPickedPhoto();

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(services.images.storedImages.size).toBe(0);
  });

  it('is deleted with the photo', async () => {
    const { services } = await renderWithPickedPhoto();
    await pressButton('Save');

    await removePhoto();

    expect(services.images.storedImages.size).toBe(0);
  });

  it('of an interrupted draft is deleted on sign-out', async () => {
    const { services } = await renderApp({ route: ['Settings'] });
    services.images.storedImages.set('draft.jpg', new Blob(['jpeg']));
    await screen.findByText('Not yet');

    await pressButton('Sign out');

    await waitFor(() => expect(services.images.storedImages.size).toBe(0));
  });

  it('is deleted on sign-out', async () => {
    const { services } = await renderWithPickedPhoto();
    serveRoutes(services, ROUTES);
    await pressButton('Save');
    await screen.findByText(/^Today, \d\d:\d\d$/);

    await pressButton('Sign out');

    await waitFor(() => expect(services.images.storedImages.size).toBe(0));
  });
});
