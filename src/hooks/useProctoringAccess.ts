import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import * as Location from 'expo-location';

import type { ProctoringSensor } from '../sync/proctorReporter';

const QUERY_KEY = ['proctoringAccess'];
const RECHECK_INTERVAL_MS = 10_000;

export const PROCTORING_SENSORS: readonly ProctoringSensor[] = ['camera', 'location'];

/** `blocked`: the system no longer prompts. `turnedOff`: permitted, but location services are off. */
export type AccessState = 'granted' | 'undetermined' | 'denied' | 'blocked' | 'turnedOff';

export type ProctoringAccess = Record<ProctoringSensor, AccessState>;

type Result = {
  /** Undefined until the first reading. */
  access: ProctoringAccess | undefined;
  error: Error | null;
  requestAccess: () => void;
  isRequesting: boolean;
};

function toAccessState({ granted, status, canAskAgain }: Location.PermissionResponse): AccessState {
  if (granted) return 'granted';
  if (status !== 'denied') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

async function combinePermissions(
  camera: Location.PermissionResponse,
  location: Location.PermissionResponse,
): Promise<ProctoringAccess> {
  const isTurnedOff = location.granted && !(await Location.hasServicesEnabledAsync());
  return { camera: toAccessState(camera), location: isTurnedOff ? 'turnedOff' : toAccessState(location) };
}

export function isAccessRefused(state: AccessState): state is 'denied' | 'blocked' | 'turnedOff' {
  return state !== 'granted' && state !== 'undetermined';
}

/** True when a prompt cannot restore access. */
export function needsSettings(access: ProctoringAccess): boolean {
  return Object.values(access).some((state) => state === 'blocked' || state === 'turnedOff');
}

/** Follows both permissions without prompting, also across a visit to Settings. */
export function useProctoringAccess(): Result {
  const queryClient = useQueryClient();
  const [, requestCameraPermission, getCameraPermission] = useCameraPermissions({ get: false });

  const request = useMutation({
    // In sequence, because the system shows one prompt at a time.
    mutationFn: async () =>
      combinePermissions(await requestCameraPermission(), await Location.requestForegroundPermissionsAsync()),
    async onSuccess(access) {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, access);
    },
  });

  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () =>
      combinePermissions(await getCameraPermission(), await Location.getForegroundPermissionsAsync()),
    refetchInterval: RECHECK_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnMount: 'always',
    gcTime: 0,
  });

  return {
    access: query.data,
    error: request.error ?? query.error,
    requestAccess: () => request.mutate(),
    isRequesting: request.isPending,
  };
}
