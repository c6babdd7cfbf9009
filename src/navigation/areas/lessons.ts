import { AUTHOR_AND_CANDIDATE_ROLES, AUTHOR_ROLES } from '../../lib/roles';
import { LessonEditorScreen } from '../../screens/lessons/LessonEditorScreen';
import { LessonLibraryScreen } from '../../screens/lessons/LessonLibraryScreen';
import { LessonReaderScreen } from '../../screens/lessons/LessonReaderScreen';
import { type AreaScreens, defineStackScreen } from '../screenDefinitions';

export const lessonsArea: AreaScreens = {
  tabScreens: { LessonLibrary: LessonLibraryScreen },
  stackScreens: [
    defineStackScreen({
      name: 'LessonReader',
      component: LessonReaderScreen,
      roles: AUTHOR_AND_CANDIDATE_ROLES,
    }),
    defineStackScreen({ name: 'LessonEditor', component: LessonEditorScreen, roles: AUTHOR_ROLES }),
  ],
};
