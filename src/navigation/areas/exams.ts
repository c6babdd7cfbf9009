import { AUTHOR_ROLES } from '../../lib/roles';
import { ExamBuilderScreen } from '../../screens/exams/ExamBuilderScreen';
import { ExamDetailScreen } from '../../screens/exams/ExamDetailScreen';
import { ExamListScreen } from '../../screens/exams/ExamListScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const examsArea: AreaScreens = {
  tabScreens: { ExamList: ExamListScreen },
  stackScreens: [
    defineStackScreen({ name: 'ExamDetail', component: ExamDetailScreen, roles: AUTHOR_ROLES }),
    defineStackScreen({ name: 'ExamBuilder', component: ExamBuilderScreen, roles: AUTHOR_ROLES }),
  ],
};
