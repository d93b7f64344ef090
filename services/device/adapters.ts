import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { PushGateway } from '@/services/push';
import type { RealtimeSocket } from '@/services/realtime/socket';
import type { Html } from '@/utils/html';

export interface SecureStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Opens the server's sign-in page. Resolves to a session token, or to undefined when the user cancels. */
export type Authorize = (apiUrl: string, language: string) => Promise<string | undefined>;

/** "blocked" means that the system no longer asks, so only the phone's settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface ScannerAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Calls `onScan` for every frame in which a code is visible. */
  View: ComponentType<{ onScan: (text: string) => void; isTorchOn: boolean }>;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** "2027-02-15" or "07:00". */
  value: string;
  language: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DatePickerAdapter {
  /** A dialog brings its own buttons; any other picker is shown in a sheet. */
  isDialog: boolean;
  View: ComponentType<DatePickerProps>;
}

/** Text files in the document directory, which the system never empties. */
export interface Files {
  read(path: string): Promise<string | undefined>;
  write(path: string, text: string): Promise<void>;
  /** Returns the paths of the files in a directory. */
  list(directory: string): Promise<string[]>;
  /** Removes a file, or a directory with its contents. */
  remove(path: string): Promise<void>;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  /** The value to append to a FormData. */
  formPart: Blob;
}

/** In points, without margins. The default is A4 with 15 mm margins. */
interface PageSize {
  width: number;
  height: number;
}

export interface Documents {
  print(document: Html, pageSize?: PageSize): Promise<void>;
  sharePdf(document: Html, fileName: string, pageSize?: PageSize): Promise<void>;
  /** `content` is base64, as the server sends a generated file. */
  shareFile(file: { fileName: string; contentType: string; content: string }): Promise<void>;
  pick(): Promise<PickedDocument | undefined>;
}

export type PhotoSource = 'camera' | 'library';

export interface Photos {
  requestPermission(source: PhotoSource): Promise<PermissionStatus>;
  /** Resolves to the temporary URI of a downscaled JPEG, or to undefined when the user cancels. */
  pick(source: PhotoSource): Promise<string | undefined>;
  /** Copies a picked photo to the document directory, which the system never empties. */
  store(key: string, uri: string): Promise<void>;
  findStoredUri(key: string): string | undefined;
  remove(key: string): Promise<void>;
  /** Resolves to the value to append to a FormData. */
  createFormPart(uri: string): Promise<Blob>;
}

export interface ImageViewerProps {
  images: { uri: string; headers?: Record<string, string> }[];
  initialIndex: number;
  onClose: () => void;
}

/** What a browser or a test cannot run. The entry point passes it to <App>. */
export interface Adapters {
  secureStorage: SecureStorage;
  authorize: Authorize;
  scanner: ScannerAdapter;
  datePicker: DatePickerAdapter;
  files: Files;
  documents: Documents;
  photos: Photos;
  ImageViewer: ComponentType<ImageViewerProps>;
  createSocket: (apiUrl: string, token: string) => RealtimeSocket;
  createPushGateway: (socket: RealtimeSocket) => PushGateway;
  /** Replaces axios's network transport. */
  httpAdapter?: AxiosAdapter;
}
