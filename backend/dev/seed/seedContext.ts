import type { LocalServer } from '../localServer.js';
import type { MemberClient } from '../memberClients.js';

export type SeedPeople = {
  admin: MemberClient;
  author: MemberClient;
  examiner: MemberClient;
  /** The candidate with a test login. */
  candidate: MemberClient;
  /** The whole class, `candidate` first. */
  candidates: MemberClient[];
  /** The group that holds the whole class. */
  groupId: string;
};

export type SeedTopicName = 'Cell biology' | 'Photosynthesis' | 'Genetics' | 'Chemistry' | 'Algebra';

export type SeedBank = {
  topicIds: Record<SeedTopicName, string>;
  questionIds: Record<SeedTopicName, string[]>;
};

export type SeedExam = { id: string; opensAt: Date; closesAt: Date; questionIds: string[] };

export type SeedExams = Record<
  'closedQuiz' | 'closedTest' | 'openMidterm' | 'openClassTest' | 'practice' | 'upcoming' | 'draft',
  SeedExam
>;

/** `now` is the real time; `server.clock` starts there for each area and may be moved up to 21 days back. */
export type SeedContext = SeedPeople & SeedBank & { server: LocalServer; now: Date; exams: SeedExams };
