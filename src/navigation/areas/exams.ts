import { ExamBuilderScreen } from '../../screens/exams/ExamBuilderScreen';
import { ExamDetailScreen } from '../../screens/exams/ExamDetailScreen';
import { ExamListScreen } from '../../screens/exams/ExamListScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const examsArea: AreaScreens = {
  tabScreens: { ExamList: ExamListScreen },
  stackScreens: [
    defineStackScreen({ name: 'ExamDetail', component: ExamDetailScreen, roles: ['admin', 'author'] }),
    defineStackScreen({ name: 'ExamBuilder', component: ExamBuilderScreen, roles: ['admin', 'author'] }),
  ],
};
