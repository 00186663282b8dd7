import { BackupWriter } from '../../src/domain/backup/BackupWriter';
import { ignoreProgress } from '../../src/domain/backup/ReportProgress';

/** Returns the backup file that a phone with `talks` and `runs` writes. */
export async function buildBackupText({
  talks = [],
  runs = [],
  exportedAt = new Date(2027, 0, 5, 18, 30).toISOString(),
  maxBytes = undefined,
} = {}) {
  const chunks = [];
  const writer = new BackupWriter((text) => chunks.push(text), { exportedAt, talks }, maxBytes);
  writer.appendRuns(runs.map((run) => ({ run, anchor: null })));
  await writer.finishFile(ignoreProgress);
  return chunks.join('');
}
