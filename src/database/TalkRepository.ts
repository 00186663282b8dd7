import { eq } from 'drizzle-orm';
import type { Talk } from '../domain/talk/Talk';
import { assembleTalks, flattenTalks } from '../domain/talk/talkRecords';
import type { Database } from './openDatabase';
import { sections, speakers, talks } from './schema';

export class TalkRepository {
  constructor(private readonly database: Database) {}

  async loadTalks(): Promise<Talk[]> {
    const [talkRows, sectionRows, speakerRows] = await Promise.all([
      this.database.select().from(talks),
      this.database.select().from(sections),
      this.database.select().from(speakers),
    ]);
    return assembleTalks({ talks: talkRows, sections: sectionRows, speakers: speakerRows });
  }

  async saveTalk(talk: Talk): Promise<void> {
    const { database } = this;
    const records = flattenTalks([talk]);
    await database.batch([
      database.delete(sections).where(eq(sections.talkId, talk.id)),
      database.delete(speakers).where(eq(speakers.talkId, talk.id)),
      ...records.talks.map((row) =>
        database.insert(talks).values(row).onConflictDoUpdate({ target: talks.id, set: row }),
      ),
      ...records.speakers.map((row) => database.insert(speakers).values(row)),
      database.insert(sections).values(records.sections),
    ]);
  }

  /** The talk's runs are kept, with `talkId` set to null. */
  async deleteTalk(talkId: string): Promise<void> {
    await this.database.delete(talks).where(eq(talks.id, talkId));
  }
}
