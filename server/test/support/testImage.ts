import sharp from 'sharp';
import type { TestClient } from './testServer.js';

export function createTestImage(width = 600, height = 400) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function postMedia({ http }: TestClient, file: Buffer) {
  return http.post('/media').attach('file', file, 'avatar.jpg');
}

/** Returns the URL of the stored avatar. */
export async function uploadAvatar(client: TestClient, image = createTestImage().jpeg()) {
  const response = await postMedia(client, await image.toBuffer()).expect(200);
  return response.body.url as string;
}
