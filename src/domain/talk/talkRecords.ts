import type { Section, Speaker, Talk } from './Talk';

type TalkMember = { talkId: string; order: number };

/** Talks as flat records, the form in which the database and the backup file hold them. */
export type TalkRecords = {
  talks: Omit<Talk, 'sections' | 'speakers'>[];
  sections: (Section & TalkMember)[];
  speakers: (Speaker & TalkMember)[];
};

export function flattenTalks(talks: readonly Talk[]): TalkRecords {
  const records: TalkRecords = { talks: [], sections: [], speakers: [] };
  for (const { sections, speakers, ...talk } of talks) {
    const talkId = talk.id;
    records.talks.push(talk);
    records.sections.push(...sections.map((section, order) => ({ ...section, talkId, order })));
    records.speakers.push(...speakers.map((speaker, order) => ({ ...speaker, talkId, order })));
  }
  return records;
}

function groupByTalkId<Member extends TalkMember>(
  records: readonly Member[],
): Map<string, Omit<Member, keyof TalkMember>[]> {
  const membersByTalkId = new Map<string, Omit<Member, keyof TalkMember>[]>();
  const sortedRecords = [...records].sort((first, second) => first.order - second.order);
  for (const { talkId, order, ...member } of sortedRecords) {
    const members = membersByTalkId.get(talkId) ?? [];
    members.push(member);
    membersByTalkId.set(talkId, members);
  }
  return membersByTalkId;
}

export function assembleTalks(records: TalkRecords): Talk[] {
  const sectionsByTalkId = groupByTalkId(records.sections);
  const speakersByTalkId = groupByTalkId(records.speakers);
  return records.talks.map((talk) => ({
    ...talk,
    sections: sectionsByTalkId.get(talk.id) ?? [],
    speakers: speakersByTalkId.get(talk.id) ?? [],
  }));
}
