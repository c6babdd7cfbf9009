import { AttemptResultScreen } from '../../screens/results/AttemptResultScreen';
import { AttemptReviewScreen } from '../../screens/results/AttemptReviewScreen';
import { ResultListScreen } from '../../screens/results/ResultListScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

const RESULT_ROLES = ['candidate', 'author', 'admin'] as const;

export const resultsArea: AreaScreens = {
  tabScreens: { ResultList: ResultListScreen },
  stackScreens: [
    defineStackScreen({ name: 'AttemptResult', component: AttemptResultScreen, roles: RESULT_ROLES }),
    defineStackScreen({ name: 'AttemptReview', component: AttemptReviewScreen, roles: RESULT_ROLES }),
  ],
};
