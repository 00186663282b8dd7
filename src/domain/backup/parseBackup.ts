import type { z } from 'zod';
import type { Run } from '../run/Run';
import type { Talk } from '../talk/Talk';
import { assembleTalks } from '../talk/talkRecords';
import { talkContentSchema } from '../talk/talkSchemas';
import { abandonUnfinishedRun } from './abandonUnfinishedRun';
import type { Backup } from './Backup';
import {
  backupFileSchema,
  markRecordSchema,
  runRecordSchema,
  sectionRecordSchema,
  speakerRecordSchema,
  talkRecordSchema,
} from './backupSchemas';
import { checkTalkIds } from './checkTalkIds';
import { checkReference, indexById, parseValue } from './fileChecks';
import { mapChunks } from './mapChunks';
import { parseVersionedFile } from './parseVersionedFile';
import { scaleProgress, type ReportProgress } from './ReportProgress';

type BackupFile = z.infer<typeof backupFileSchema>;

async function mapRecords<Input, Output>(
  records: readonly Input[],
  mapRecord: (record: Input, index: number) => Output,
  reportProgress: ReportProgress,
): Promise<Output[]> {
  const chunks = await mapChunks(
    records,
    (chunk, startIndex) => chunk.map((record, offset) => mapRecord(record, startIndex + offset)),
    reportProgress,
  );
  return chunks.flat();
}

function checkTalk(talk: Talk, index: number): Talk {
  checkTalkIds(talk);
  parseValue(talkContentSchema, talk, ['talks', index]);
  return talk;
}

async function parseTalks(file: BackupFile, reportProgress: ReportProgress): Promise<Talk[]> {
  const talks = await mapRecords(
    file.talks,
    (record, index) => parseValue(talkRecordSchema, record, ['talks', index]),
    scaleProgress(reportProgress, 0, 0.1),
  );
  const speakers = await mapRecords(
    file.speakers,
    (record, index) => parseValue(speakerRecordSchema, record, ['speakers', index]),
    scaleProgress(reportProgress, 0.1, 0.2),
  );
  const sections = await mapRecords(
    file.sections,
    (record, index) => parseValue(sectionRecordSchema, record, ['sections', index]),
    scaleProgress(reportProgress, 0.2, 0.6),
  );
  const talksById = indexById(talks, 'talks');
  speakers.forEach(({ talkId }) => checkReference(talkId, talksById, 'speakers.talkId'));
  sections.forEach(({ talkId }) => checkReference(talkId, talksById, 'sections.talkId'));
  const assembledTalks = assembleTalks({ talks, sections, speakers });
  return mapRecords(assembledTalks, checkTalk, scaleProgress(reportProgress, 0.6, 1));
}

// An `undo` may name an event that a watch never delivered, so `eventIds` is not checked.
function parseRun(record: unknown, index: number, talksById: Map<string, Talk>): Run {
  const run = parseValue(runRecordSchema, record, ['runs', index]);
  const sectionsById = indexById(run.plan.sections, 'runs.plan.sections');
  checkReference(run.talkId, talksById, 'runs.talkId');
  checkReference(
    run.plan.protectedEndingSectionId,
    sectionsById,
    'runs.plan.protectedEndingSectionId',
  );
  for (const event of indexById(run.events, 'runs.events').values()) {
    if ('sectionId' in event)
      checkReference(event.sectionId, sectionsById, 'runs.events.sectionId');
  }
  return abandonUnfinishedRun(run, 0);
}

function checkMark(record: unknown, index: number, runsById: Map<string, Run>): void {
  const { runId } = parseValue(markRecordSchema, record, ['marks', index]);
  checkReference(runId, runsById, 'marks.runId');
}

/**
 * Validates the whole file, and rejects with an `InvalidFileError` at its first fault. The events
 * determine the marks, so the file's `marks` serve only to detect a missing run.
 */
export async function parseBackup(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Backup> {
  const json = await parseVersionedFile(bytes, 'backup', scaleProgress(reportProgress, 0, 0.5));
  const file = parseValue(backupFileSchema, json);

  const talks = await parseTalks(file, scaleProgress(reportProgress, 0.5, 0.55));
  const talksById = indexById(talks, 'talks');
  const runs = await mapRecords(
    file.runs,
    (record, index) => parseRun(record, index, talksById),
    scaleProgress(reportProgress, 0.55, 0.9),
  );
  const runsById = indexById(runs, 'runs');
  await mapRecords(
    file.marks,
    (record, index) => checkMark(record, index, runsById),
    scaleProgress(reportProgress, 0.9, 1),
  );
  return { exportedAt: file.exportedAt, talks, runs };
}
