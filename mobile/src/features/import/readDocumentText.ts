import { IMPORT_LIMITS, ImportError } from '../../domain/import/importError';
import type { PickedDocument } from '../../services/files';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export async function readDocumentText(document: PickedDocument): Promise<string> {
  if (document.sizeBytes > IMPORT_LIMITS.megabytes * BYTES_PER_MEGABYTE) {
    throw new ImportError('tooLarge');
  }
  const text = await document.readText();
  if (!text.trim()) throw new ImportError('emptyFile');
  return text;
}
