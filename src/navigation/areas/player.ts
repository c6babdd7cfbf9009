import { CANDIDATE_ROLES } from '../../lib/roles';
import { CandidateHomeScreen } from '../../screens/player/CandidateHomeScreen';
import { ExamIntroductionScreen } from '../../screens/player/ExamIntroductionScreen';
import { ExamPlayerScreen } from '../../screens/player/ExamPlayerScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const playerArea: AreaScreens = {
  tabScreens: { CandidateHome: CandidateHomeScreen },
  stackScreens: [
    defineStackScreen({
      name: 'ExamIntroduction',
      component: ExamIntroductionScreen,
      roles: CANDIDATE_ROLES,
    }),
    defineStackScreen({
      name: 'ExamPlayer',
      component: ExamPlayerScreen,
      roles: CANDIDATE_ROLES,
      // iOS 26 lets a swipe anywhere go back, which would compete with dragging a chip.
      options: { fullScreenGestureEnabled: false },
    }),
  ],
};
