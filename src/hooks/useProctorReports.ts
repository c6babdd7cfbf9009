import * as Location from 'expo-location';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';

import { createProctorReporter, type ProctoringSensor, type ProctorReporter } from '../sync/proctorReporter';
import { useAppServices } from './useAppServices';

const LOCATION_INTERVAL_MS = 60_000;

/** A failed report must not interrupt the exam; the monitor shows the gap that it leaves. */
function ignoreReportFailure(): void {}

export function useProctorReporter(attemptId: string): ProctorReporter {
  const { proctor, player, device } = useAppServices();
  return useMemo(
    () =>
      createProctorReporter({
        attemptId,
        uploadQueue: proctor.uploadQueue,
        serverClock: player.serverClock,
        createUuid: device.createUuid,
      }),
    [attemptId, proctor, player, device],
  );
}

/** Reports the location now and every 60 seconds while `isEnabled`. */
export function useLocationReports(reporter: ProctorReporter, isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    let isStopped = false;

    async function reportLocation() {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      });
      // A slow fix can arrive after the attempt has been paused or submitted.
      if (isStopped) return;
      await reporter.reportLocation({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
      });
    }

    const startReport = () => void reportLocation().catch(ignoreReportFailure);
    const interval = setInterval(startReport, LOCATION_INTERVAL_MS);
    startReport();
    return () => {
      isStopped = true;
      clearInterval(interval);
    };
  }, [reporter, isEnabled]);
}

/** Reports each period that the candidate spends outside the app, or outside the player, while `isActive`. */
export function useExitReports(reporter: ProctorReporter, isActive: boolean): void {
  const beginExit = useEffectEvent(() => {
    if (isActive) reporter.beginExit().catch(ignoreReportFailure);
  });

  useEffect(() => {
    const completeExit = () => void reporter.completeExit().catch(ignoreReportFailure);
    const subscription = AppState.addEventListener('change', (appState) =>
      appState === 'active' ? completeExit() : beginExit(),
    );
    completeExit();
    return () => {
      subscription.remove();
      beginExit();
    };
  }, [reporter]);
}

/** Reports once each time that `isRevoked` becomes true. */
export function useRevocationReport(
  reporter: ProctorReporter,
  sensor: ProctoringSensor,
  isRevoked: boolean,
): void {
  useEffect(() => {
    if (isRevoked) reporter.reportRevokedAccess(sensor).catch(ignoreReportFailure);
  }, [reporter, sensor, isRevoked]);
}
