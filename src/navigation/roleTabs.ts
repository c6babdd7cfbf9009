import type { Role } from '../lib/apiTypes';
import type { IconName } from '../theme';
import type { TabParamList } from './types';

export type TabDefinition = {
  label:
    | 'home'
    | 'lessons'
    | 'results'
    | 'profile'
    | 'questions'
    | 'exams'
    | 'toCorrect'
    | 'corrected'
    | 'library'
    | 'correction';
  icon: IconName;
  /** A tab with two routes opens on the first; TabSectionSwitch moves between them. */
  routeNames: [keyof TabParamList, ...(keyof TabParamList)[]];
};

const LESSONS_TAB: TabDefinition = { label: 'lessons', icon: 'lesson', routeNames: ['LessonLibrary'] };
const EXAMS_TAB: TabDefinition = { label: 'exams', icon: 'exam', routeNames: ['ExamList'] };
const PROFILE_TAB: TabDefinition = { label: 'profile', icon: 'profile', routeNames: ['Profile'] };

export const ROLE_TABS: Record<Role, TabDefinition[]> = {
  candidate: [
    { label: 'home', icon: 'home', routeNames: ['CandidateHome'] },
    LESSONS_TAB,
    { label: 'results', icon: 'results', routeNames: ['ResultList'] },
    PROFILE_TAB,
  ],
  author: [
    { label: 'questions', icon: 'question', routeNames: ['QuestionBank'] },
    LESSONS_TAB,
    EXAMS_TAB,
    PROFILE_TAB,
  ],
  examiner: [
    { label: 'toCorrect', icon: 'correction', routeNames: ['CorrectionQueue'] },
    { label: 'corrected', icon: 'success', routeNames: ['CorrectedSheets'] },
    PROFILE_TAB,
  ],
  admin: [
    { label: 'home', icon: 'home', routeNames: ['AdminHome'] },
    { label: 'library', icon: 'library', routeNames: ['QuestionBank', 'LessonLibrary'] },
    EXAMS_TAB,
    { label: 'correction', icon: 'correction', routeNames: ['CorrectionQueue', 'CorrectedSheets'] },
    PROFILE_TAB,
  ],
};
