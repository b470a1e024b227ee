import type { Unsubscribe } from '../platform/signal';

export type Permission = 'granted' | 'denied' | 'unasked';

export interface SystemNotifications {
  getPermission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Raising an id again replaces its notification. */
  raise(id: string, content: { title: string; body: string }): Promise<void>;
  /** Includes the tap that opened the app. */
  onTap(listener: (id: string) => void): Unsubscribe;
  /** Call it as the bundle loads: the system runs the work without drawing the app. */
  defineBackgroundWork(work: () => Promise<boolean>): void;
  scheduleBackgroundWork(): Promise<void>;
}
