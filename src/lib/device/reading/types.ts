import type { ComponentType } from 'react';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface HiddenPageProps {
  html: string;
  /** Sent to the page once it has loaded. */
  message?: string;
  onMessage: (message: string) => void;
  /** The page did not load, or the system ended it. */
  onFailure: () => void;
}

export interface ReadingDevices {
  /** Null when the teacher cancels. A larger file is refused unread, and no copy is left behind. */
  pickFile: (maxBytes: number) => Promise<PickedFile | null>;
  /** Runs a web page out of sight for as long as it is mounted. It may suspend. */
  HiddenPage: ComponentType<HiddenPageProps>;
  /** The text in a photo, as strings without positions. */
  recogniseText: (photoUri: string) => Promise<string[]>;
  deletePhoto: (photoUri: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
