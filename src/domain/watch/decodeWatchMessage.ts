import { z } from 'zod';
import { exceedsMessageLimit } from './exceedsMessageLimit';
import { PROTOCOL_VERSION, watchMessageSchema, type WatchMessage } from './WatchMessage';

type DecodeResult =
  | { ok: true; message: WatchMessage }
  | { ok: false; reason: 'malformed' | 'olderVersion' | 'newerVersion' };

const MALFORMED: DecodeResult = { ok: false, reason: 'malformed' };

const envelopeSchema = z.object({ protocolVersion: z.int() });

export function decodeWatchMessage(text: string): DecodeResult {
  if (exceedsMessageLimit(text)) return MALFORMED;
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return MALFORMED;
  }

  const protocolVersion = envelopeSchema.safeParse(json).data?.protocolVersion;
  if (protocolVersion === undefined) return MALFORMED;
  if (protocolVersion < PROTOCOL_VERSION) return { ok: false, reason: 'olderVersion' };
  if (protocolVersion > PROTOCOL_VERSION) return { ok: false, reason: 'newerVersion' };

  const message = watchMessageSchema.safeParse(json).data;
  return message ? { ok: true, message } : MALFORMED;
}
