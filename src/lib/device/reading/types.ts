export type ReadingDevices = object;
