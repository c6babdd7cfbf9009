import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthParamList } from './params/auth';
import type { BankParamList } from './params/bank';
import type { ExamsParamList } from './params/exams';
import type { GradebookParamList } from './params/gradebook';
import type { ImportsParamList } from './params/imports';
import type { InstituteParamList } from './params/institute';
import type { LearnParamList } from './params/learn';
import type { LessonsParamList } from './params/lessons';
import type { MeetingParamList } from './params/meeting';
import type { MonitorParamList } from './params/monitor';
import type { PaperParamList } from './params/paper';
import type { PlayerParamList } from './params/player';
import type { ResultsParamList } from './params/results';

export type TabParamList = {
  AdminHome: undefined;
  CandidateHome: undefined;
  CorrectedSheets: undefined;
  CorrectionQueue: undefined;
  ExamList: undefined;
  LessonLibrary: { view?: 'library' | 'saved' } | undefined;
  Profile: undefined;
  QuestionBank: undefined;
  ResultList: undefined;
};

/** The screens of a signed-in member: the role's tabs, and the screens that open over them. */
export type StackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AuthParamList &
  BankParamList &
  ExamsParamList &
  GradebookParamList &
  ImportsParamList &
  InstituteParamList &
  LearnParamList &
  LessonsParamList &
  MeetingParamList &
  MonitorParamList &
  PaperParamList &
  PlayerParamList &
  ResultsParamList;

/** The screens before sign-in, and those of a user with no institute. */
export type EntryParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  NoInstitute: undefined;
  InstituteSetup: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

export type EntryScreenProps<Name extends keyof EntryParamList> = NativeStackScreenProps<
  EntryParamList,
  Name
>;

/** The type argument for `useNavigation` where a component needs `replace` or `popTo`. */
export type StackNavigation = NativeStackNavigationProp<StackParamList>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList, TabParamList {}
  }
}
