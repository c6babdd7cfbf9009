import { AUTHOR_AND_CANDIDATE_ROLES } from '../../lib/roles';
import { AttemptResultScreen } from '../../screens/results/AttemptResultScreen';
import { AttemptReviewScreen } from '../../screens/results/AttemptReviewScreen';
import { ResultListScreen } from '../../screens/results/ResultListScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const resultsArea: AreaScreens = {
  tabScreens: { ResultList: ResultListScreen },
  stackScreens: [
    defineStackScreen({
      name: 'AttemptResult',
      component: AttemptResultScreen,
      roles: AUTHOR_AND_CANDIDATE_ROLES,
    }),
    defineStackScreen({
      name: 'AttemptReview',
      component: AttemptReviewScreen,
      roles: AUTHOR_AND_CANDIDATE_ROLES,
    }),
  ],
};
