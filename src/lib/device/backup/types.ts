/** An OAuth client, and where Google answers. */
export interface GoogleSetup {
  clientId: string;
  redirectUri: string;
  authorizeUrl: string;
  tokenUrl: string;
  apiUrl: string;
}

export interface SecretStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/** The phone's own biometrics or passcode. */
export interface PhoneLock {
  isSet: () => Promise<boolean>;
  /** Asks the owner to prove who they are. */
  verify: (reason: string) => Promise<boolean>;
}

export interface BackupDevices {
  /** Null in a build that has no client id. */
  google: GoogleSetup | null;
  secrets: SecretStore;
  phoneLock: PhoneLock;
}
