export type Permission = 'motion' | 'location' | 'alwaysLocation' | 'notifications';

/** `askable`: the system would still show its prompt. `blocked`: only its Settings app can grant it. */
export type Grant = 'granted' | 'askable' | 'blocked';

export interface Access extends Record<Permission, Grant> {
  preciseLocation: boolean;
  locationServices: boolean;
}

export interface Permissions {
  read(): Promise<Access>;
  /** Shows the system's prompt. It waits on the user, so it is never called from a command. */
  request(permission: Permission): Promise<void>;
  openSettings(): Promise<void>;
  /** Opens the switch for the whole phone's location. iOS lets an app open only its own page. */
  openLocationSwitch(): Promise<void>;
}
