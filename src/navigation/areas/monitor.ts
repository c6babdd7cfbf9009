import { CandidateTimelineScreen } from '../../screens/monitor/CandidateTimelineScreen';
import { LiveMonitorScreen } from '../../screens/monitor/LiveMonitorScreen';
import { ProctoringCheckScreen } from '../../screens/monitor/ProctoringCheckScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const monitorArea: AreaScreens = {
  stackScreens: [
    defineStackScreen({ name: 'ProctoringCheck', component: ProctoringCheckScreen, roles: ['candidate'] }),
    defineStackScreen({ name: 'LiveMonitor', component: LiveMonitorScreen, roles: ['admin'] }),
    defineStackScreen({ name: 'CandidateTimeline', component: CandidateTimelineScreen, roles: ['admin'] }),
  ],
};
