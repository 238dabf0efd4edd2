import type { Files, RangeRequest } from '@services/files';
import type { Release } from '../records';
import { PackError } from './PackError';
import { archiveOf, DOWNLOADS_FOLDER, pieceOf } from './paths';

/** The most that a dropped connection can lose. */
const PIECE_BYTES = 512 * 1024;

/** Long enough for a piece on a SIM that is throttled to 128 kbit/s. */
const PIECE_TIME_LIMIT_MS = 45_000;

export interface FetchOptions {
  url: string;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

async function downloadInTime(files: Files, request: RangeRequest) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, PIECE_TIME_LIMIT_MS);
  request.signal.addEventListener('abort', abort);
  try {
    return await files.download({ ...request, signal: controller.signal });
  } catch {
    throw new PackError(controller.signal.aborted ? 'stalled' : 'connection');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abort);
  }
}

/** Completes a release's archive piece by piece, from wherever it last stopped. */
export async function fetchArchive(
  files: Files,
  release: Release,
  { url, signal, onProgress }: FetchOptions,
) {
  const archive = archiveOf(release);
  const piece = pieceOf(release);
  await files.makeFolder(DOWNLOADS_FOLDER);

  let received = await files.sizeOf(archive);
  onProgress(received);
  while (received < release.sizeBytes) {
    if (signal.aborted) {
      throw new PackError('interrupted');
    }
    const wanted = Math.min(PIECE_BYTES, release.sizeBytes - received);
    const range = `bytes=${received}-${received + wanted - 1}`;
    const request = { url, range, to: piece, signal };
    const status = await downloadInTime(files, request);
    const arrived = await files.sizeOf(piece);

    if (status === 200 && arrived === release.sizeBytes) {
      // A proxy may ignore the range, and Android drops it on a redirect.
      await files.remove(archive);
      received = 0;
    } else if (status !== 206) {
      throw new PackError(status < 400 ? 'intercepted' : 'server');
    } else if (arrived !== wanted) {
      throw new PackError('cutShort');
    }
    await files.append(piece, archive);
    received += arrived;
    onProgress(received);
  }
}
