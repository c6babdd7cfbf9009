import { AUTHOR_ROLES } from '../../lib/roles';
import { GradebookScreen } from '../../screens/gradebook/GradebookScreen';
import { MemberResultsScreen } from '../../screens/gradebook/MemberResultsScreen';
import { QuestionAnalysisScreen } from '../../screens/gradebook/QuestionAnalysisScreen';
import { QuestionRegradeScreen } from '../../screens/gradebook/QuestionRegradeScreen';
import { RegradeHistoryScreen } from '../../screens/gradebook/RegradeHistoryScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const gradebookArea: AreaScreens = {
  stackScreens: [
    defineStackScreen({ name: 'Gradebook', component: GradebookScreen, roles: AUTHOR_ROLES }),
    defineStackScreen({ name: 'QuestionAnalysis', component: QuestionAnalysisScreen, roles: AUTHOR_ROLES }),
    defineStackScreen({ name: 'QuestionRegrade', component: QuestionRegradeScreen, roles: AUTHOR_ROLES }),
    defineStackScreen({ name: 'RegradeHistory', component: RegradeHistoryScreen, roles: AUTHOR_ROLES }),
    defineStackScreen({ name: 'MemberResults', component: MemberResultsScreen, roles: AUTHOR_ROLES }),
  ],
};
