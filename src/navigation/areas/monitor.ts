import { ADMIN_ROLES, CANDIDATE_ROLES } from '../../lib/roles';
import { CandidateTimelineScreen } from '../../screens/monitor/CandidateTimelineScreen';
import { LiveMonitorScreen } from '../../screens/monitor/LiveMonitorScreen';
import { ProctoringCheckScreen } from '../../screens/monitor/ProctoringCheckScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const monitorArea: AreaScreens = {
  stackScreens: [
    defineStackScreen({ name: 'ProctoringCheck', component: ProctoringCheckScreen, roles: CANDIDATE_ROLES }),
    defineStackScreen({ name: 'LiveMonitor', component: LiveMonitorScreen, roles: ADMIN_ROLES }),
    defineStackScreen({ name: 'CandidateTimeline', component: CandidateTimelineScreen, roles: ADMIN_ROLES }),
  ],
};
