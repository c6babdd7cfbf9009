import { AUTHOR_ROLES } from '../../lib/roles';
import { QuestionExportScreen } from '../../screens/imports/QuestionExportScreen';
import { QuestionImportScreen } from '../../screens/imports/QuestionImportScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const importsArea: AreaScreens = {
  stackScreens: [
    defineStackScreen({
      name: 'QuestionImport',
      component: QuestionImportScreen,
      roles: AUTHOR_ROLES,
    }),
    defineStackScreen({
      name: 'QuestionExport',
      component: QuestionExportScreen,
      roles: AUTHOR_ROLES,
    }),
  ],
};
