import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

/** A file on the device. `type` is its MIME type. */
export type LocalFile = { uri: string; name: string; type: string };

export type MultipartContent = {
  fields: Record<string, string>;
  files: Record<string, LocalFile[]>;
};

export type ApiTransport = {
  baseUrl: string;
  adapter: AxiosRequestConfig['adapter'];
  /** Delay before the first retry. Each further retry doubles it. */
  retryBaseDelayMs: number;
  createMultipartBody: (content: MultipartContent) => Promise<FormData | MultipartContent>;
};

/** Keys may contain only letters, digits, `.`, `-` and `_`. */
export type TokenStorage = {
  get: (key: string) => Promise<string | null>;
  set: (key: string, token: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
};

/**
 * Files that survive a restart, addressed by relative path. Persist the path and never the URI:
 * iOS moves the app's container on update.
 */
export type FileCache = {
  readText: (path: string) => Promise<string | null>;
  writeText: (path: string, text: string) => Promise<void>;
  /** Resolves to the stored file's URI. A failed download leaves the previous file unchanged. */
  download: (url: string, path: string) => Promise<string>;
  /** Copies a picked or captured file into the cache and resolves to the copy's URI. */
  importFile: (sourceUri: string, path: string) => Promise<string>;
  getUri: (path: string) => Promise<string | null>;
  /** Size in bytes of any local file. */
  getSize: (uri: string) => Promise<number>;
  readBase64: (uri: string) => Promise<string>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove: (path: string) => Promise<void>;
  /** Deletes a file that the camera, a picker or the image manipulator produced. */
  removeTemporaryFile: (uri: string) => Promise<void>;
};

export type DeviceClock = {
  /** Wall-clock time in epoch milliseconds. The user can change it. */
  now: () => number;
  /** Never decreases, and is comparable only within one run of the app. */
  getMonotonicMs: () => number;
  /** Time since the device booted, excluding deep sleep. */
  getUptimeMs: () => Promise<number>;
};

export type VideoRoomProps = { roomName: string; token: string; displayName: string };

/** Everything that differs between a phone, the browser preview and a test. */
export type DeviceServices = {
  api: ApiTransport;
  tokenStorage: TokenStorage;
  files: FileCache;
  clock: DeviceClock;
  createUuid: () => string;
  sharePdf: (pdf: { html: string; fileName: string }) => Promise<void>;
  shareFile: (file: LocalFile) => Promise<void>;
  shareText: (file: { text: string; name: string; type: string }) => Promise<void>;
  keepAwake: { activate: (tag: string) => Promise<void>; deactivate: (tag: string) => Promise<void> };
  screenCapture: { block: () => Promise<void>; allow: () => Promise<void> };
  setFullScreen: (isFullScreen: boolean) => void;
  /** Opens the system's settings page for this app. */
  openSettings: () => Promise<void>;
  /** Null when the build has no video provider. */
  VideoRoom: ComponentType<VideoRoomProps> | null;
};
