import { GradebookScreen } from '../../screens/gradebook/GradebookScreen';
import { MemberResultsScreen } from '../../screens/gradebook/MemberResultsScreen';
import { QuestionAnalysisScreen } from '../../screens/gradebook/QuestionAnalysisScreen';
import { QuestionRegradeScreen } from '../../screens/gradebook/QuestionRegradeScreen';
import { RegradeHistoryScreen } from '../../screens/gradebook/RegradeHistoryScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

const roles = ['author', 'admin'] as const;

export const gradebookArea: AreaScreens = {
  stackScreens: [
    defineStackScreen({ name: 'Gradebook', component: GradebookScreen, roles }),
    defineStackScreen({ name: 'QuestionAnalysis', component: QuestionAnalysisScreen, roles }),
    defineStackScreen({ name: 'QuestionRegrade', component: QuestionRegradeScreen, roles }),
    defineStackScreen({ name: 'RegradeHistory', component: RegradeHistoryScreen, roles }),
    defineStackScreen({ name: 'MemberResults', component: MemberResultsScreen, roles }),
  ],
};
