import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { ApiError } from '../domain/apiError.js';
import type { MediaResponse } from '../validations/media.schemas.js';
import { applyAccountPatch } from './account.service.js';
import type { ServiceContext } from './context.js';

const AVATAR_SIZE_PIXELS = 256;
/** Bounds the memory that a small, highly compressed file can claim. */
const MAX_INPUT_PIXELS = 25_000_000;

// Uploads are untrusted, so every other decoder of libvips is disabled, SVG included.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** Returns a square JPEG without the metadata of `file`. */
async function encodeAvatar(file: Buffer): Promise<Buffer> {
  try {
    return await sharp(file, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS })
      .resize(AVATAR_SIZE_PIXELS, AVATAR_SIZE_PIXELS)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new ApiError(
      'invalid_image',
      `file must be a JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}

export async function replaceAvatar(
  context: ServiceContext,
  accountId: string,
  file: Buffer,
): Promise<MediaResponse> {
  const content = await encodeAvatar(file);
  const id = randomUUID();
  const url = `/media/${id}`;
  await context.repositories.runInTransaction(async (transaction) => {
    await applyAccountPatch(transaction, accountId, { avatarUrl: url });
    await transaction.media.deleteByAccountId(accountId);
    await transaction.media.create({ id, accountId, content });
  });
  return { url };
}

export async function deleteAvatar(context: ServiceContext, accountId: string): Promise<void> {
  await context.repositories.runInTransaction(async (transaction) => {
    await applyAccountPatch(transaction, accountId, { avatarUrl: null });
    await transaction.media.deleteByAccountId(accountId);
  });
}

export async function readAvatar(context: ServiceContext, mediaId: string): Promise<Buffer> {
  const file = await context.repositories.media.findById(mediaId);
  if (!file) throw new ApiError('not_found', `No media with id ${mediaId}`);
  return file.content;
}
