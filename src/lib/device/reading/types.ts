export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface ReadingDevices {
  /** Null when the teacher cancels. A larger file is refused unread, and no copy is left behind. */
  pickFile: (maxBytes: number) => Promise<PickedFile | null>;
}
