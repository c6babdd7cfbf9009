import { QuestionExportScreen } from '../../screens/imports/QuestionExportScreen';
import { QuestionImportScreen } from '../../screens/imports/QuestionImportScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const importsArea: AreaScreens = {
  stackScreens: [
    defineStackScreen({
      name: 'QuestionImport',
      component: QuestionImportScreen,
      roles: ['admin', 'author'],
    }),
    defineStackScreen({
      name: 'QuestionExport',
      component: QuestionExportScreen,
      roles: ['admin', 'author'],
    }),
  ],
};
