import { CANDIDATE_ROLES } from '../../lib/roles';
import { LearnSessionScreen } from '../../screens/learn/LearnSessionScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const learnArea: AreaScreens = {
  stackScreens: [
    defineStackScreen({ name: 'LearnSession', component: LearnSessionScreen, roles: CANDIDATE_ROLES }),
  ],
};
