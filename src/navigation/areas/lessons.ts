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
      roles: ['admin', 'author', 'candidate'],
    }),
    defineStackScreen({ name: 'LessonEditor', component: LessonEditorScreen, roles: ['admin', 'author'] }),
  ],
};
