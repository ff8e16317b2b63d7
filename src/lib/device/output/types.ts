export type OutputDevices = object;
