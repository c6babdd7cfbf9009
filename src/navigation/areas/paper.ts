import { ALL_ROLES, AUTHOR_ROLES, EXAMINER_ROLES } from '../../lib/roles';
import { AnswerSheetUploadScreen } from '../../screens/paper/AnswerSheetUploadScreen';
import { CorrectedSheetsScreen } from '../../screens/paper/CorrectedSheetsScreen';
import { CorrectionQueueScreen } from '../../screens/paper/CorrectionQueueScreen';
import { MarkingSchemeScreen } from '../../screens/paper/MarkingSchemeScreen';
import { PageViewerScreen } from '../../screens/paper/PageViewerScreen';
import { PaperExamScreen } from '../../screens/paper/PaperExamScreen';
import { PaperHandInsScreen } from '../../screens/paper/PaperHandInsScreen';
import { PaperImportScreen } from '../../screens/paper/PaperImportScreen';
import { PaperResultScreen } from '../../screens/paper/PaperResultScreen';
import { SheetCorrectionScreen } from '../../screens/paper/SheetCorrectionScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

// A sideways drag moves, turns or draws on the page, so it must not also go back.
const PAGE_SCREEN_OPTIONS = { gestureEnabled: false };

export const paperArea: AreaScreens = {
  tabScreens: { CorrectionQueue: CorrectionQueueScreen, CorrectedSheets: CorrectedSheetsScreen },
  stackScreens: [
    defineStackScreen({ name: 'PaperImport', component: PaperImportScreen, roles: AUTHOR_ROLES }),
    defineStackScreen({ name: 'PaperExam', component: PaperExamScreen, roles: ALL_ROLES }),
    defineStackScreen({
      name: 'PageViewer',
      component: PageViewerScreen,
      roles: ALL_ROLES,
      options: PAGE_SCREEN_OPTIONS,
    }),
    defineStackScreen({
      name: 'AnswerSheetUpload',
      component: AnswerSheetUploadScreen,
      roles: ['candidate', ...EXAMINER_ROLES],
    }),
    defineStackScreen({
      name: 'PaperHandIns',
      component: PaperHandInsScreen,
      roles: ['author', ...EXAMINER_ROLES],
    }),
    defineStackScreen({
      name: 'SheetCorrection',
      component: SheetCorrectionScreen,
      roles: EXAMINER_ROLES,
      options: PAGE_SCREEN_OPTIONS,
    }),
    defineStackScreen({ name: 'MarkingScheme', component: MarkingSchemeScreen, roles: EXAMINER_ROLES }),
    defineStackScreen({ name: 'PaperResult', component: PaperResultScreen, roles: ALL_ROLES }),
  ],
};
