import { z } from 'zod';
import type { TalkContent } from '../talk/createTalkContent';
import type { Talk } from '../talk/Talk';
import { talkContentSchema } from '../talk/talkSchemas';
import { checkTalkIds } from './checkTalkIds';
import { parseValue } from './fileChecks';
import { FILE_FORMATS } from './fileFormats';
import { parseVersionedFile } from './parseVersionedFile';
import { ignoreProgress } from './ReportProgress';

const talkFileSchema = z.object({ talk: talkContentSchema });

export function formatTalkFile(storedTalk: Talk, exportedAt: string): string {
  const { id, isArchived, createdAt, updatedAt, ...talk } = storedTalk;
  const { schemaVersion } = FILE_FORMATS.talk;
  return `${JSON.stringify({ schemaVersion, exportedAt, talk }, null, 2)}\n`;
}

/** Rejects with an `InvalidFileError`. */
export async function parseTalkFile(bytes: Uint8Array): Promise<TalkContent> {
  const file = await parseVersionedFile(bytes, 'talk', ignoreProgress);
  const { talk } = parseValue(talkFileSchema, file);
  checkTalkIds(talk);
  return talk;
}
