import { AUTHOR_ROLES } from '../../lib/roles';
import { QuestionBankScreen } from '../../screens/bank/QuestionBankScreen';
import { QuestionEditorScreen } from '../../screens/bank/QuestionEditorScreen';
import { TopicsScreen } from '../../screens/bank/TopicsScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const bankArea: AreaScreens = {
  tabScreens: { QuestionBank: QuestionBankScreen },
  stackScreens: [
    defineStackScreen({
      name: 'QuestionEditor',
      component: QuestionEditorScreen,
      roles: AUTHOR_ROLES,
    }),
    defineStackScreen({ name: 'Topics', component: TopicsScreen, roles: AUTHOR_ROLES }),
  ],
};
