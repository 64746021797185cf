import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { setUpHouse } from './support/testHouse.js';
import { createTestImage, postMedia, uploadAvatar } from './support/testImage.js';
import { it } from './support/testServer.js';

const JPEG = await createTestImage().jpeg().toBuffer();
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>';

describe('POST /media', () => {
  it.for(['jpeg', 'png', 'webp'] as const)(
    'stores a %s as a square JPEG',
    async (format, { server }) => {
      const url = await uploadAvatar(await server.signIn(), createTestImage().toFormat(format));

      const { body } = await server.http.get(url).expect('Content-Type', 'image/jpeg');

      expect(await sharp(body).metadata()).toMatchObject({
        format: 'jpeg',
        width: 256,
        height: 256,
      });
    },
  );

  it('removes EXIF metadata', async ({ server }) => {
    const image = createTestImage()
      .withExif({ IFD0: { Artist: 'Private name' } })
      .jpeg();
    const url = await uploadAvatar(await server.signIn(), image);

    const { body } = await server.http.get(url).expect(200);

    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });

  it('sends the avatar URL to a housemate with the next poll', async ({ server }) => {
    const { owner, member } = await setUpHouse(server);
    const { cursors } = await member.postSync();

    const url = await uploadAvatar(owner);

    expect((await member.postSync([], cursors)).house.members[0].avatarUrl).toBe(url);
  });

  it('deletes the replaced avatar', async ({ server }) => {
    const client = await server.signIn();
    const previousUrl = await uploadAvatar(client);

    await uploadAvatar(client);

    await server.http.get(previousUrl).expect(404);
  });

  it('keeps the file that the account names after concurrent uploads', async ({ server }) => {
    const client = await server.signIn();

    await Promise.all(Array.from({ length: 4 }, () => uploadAvatar(client)));

    const { body: account } = await client.http.get('/account');
    await server.http.get(account.avatarUrl).expect(200);
  });

  it.for([
    ['text', async () => Buffer.from('not an image')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['an SVG', async () => Buffer.from(SVG)],
    ['a truncated JPEG', async () => JPEG.subarray(0, 400)],
    ['an image over 25 megapixels', () => createTestImage(5001, 5000).jpeg().toBuffer()],
  ] as const)('returns invalid_image for %s', async ([, createFile], { server }) => {
    const response = await postMedia(await server.signIn(), await createFile()).expect(400);

    expect(response.body.error.code).toBe('invalid_image');
  });

  it('returns payload_too_large for a file over 5 MB', async ({ server }) => {
    const file = Buffer.concat([JPEG], 5 * 1024 * 1024 + 1);

    const response = await postMedia(await server.signIn(), file).expect(413);

    expect(response.body.error.code).toBe('payload_too_large');
  });

  it.for([
    ['JSON', 'application/json', '{"file":"a"}'],
    ['a multipart body without a boundary', 'multipart/form-data', 'a'],
    ['a truncated multipart body', 'multipart/form-data; boundary=a', '--a\r\n'],
  ])('returns validation_error for %s', async ([, contentType, body], { server }) => {
    const { http } = await server.signIn();

    const response = await http.post('/media').type(contentType).send(body).expect(400);

    expect(response.body.error.code).toBe('validation_error');
  });

  it('keeps the previous avatar when a file is rejected', async ({ server }) => {
    const client = await server.signIn();
    const url = await uploadAvatar(client);

    await postMedia(client, Buffer.from(SVG)).expect(400);

    await server.http.get(url).expect(200);
  });

  it('returns 401 without a token', async ({ server }) => {
    await server.http.post('/media').attach('file', JPEG, 'avatar.jpg').expect(401);
  });
});

describe('DELETE /account/avatar', () => {
  it('deletes the file and its URL', async ({ server }) => {
    const client = await server.signIn();
    const url = await uploadAvatar(client);

    await client.http.delete('/account/avatar').expect(204);

    await server.http.get(url).expect(404);
    expect((await client.postSync()).account.avatarUrl).toBeNull();
  });
});
