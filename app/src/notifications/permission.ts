import { Linking } from 'react-native';
import { create } from 'zustand';
import { reportError } from '../platform/crashReporter';
import { system } from './system';
import type { Permission } from './systemTypes';

export const usePermission = create<{ permission: Permission }>(() => ({ permission: 'unasked' }));

const follow = (answer: Promise<Permission>): Promise<void> =>
  answer.then(
    (permission) => usePermission.setState({ permission }),
    (error) => reportError(error, 'checking the notification permission'),
  );

export const refreshPermission = () => follow(system.getPermission());

export const openSystemSettings = (): Promise<void> =>
  Linking.openSettings().catch((error) => reportError(error, 'opening settings'));

/** Prompts, unless the user has answered before. */
export async function askPermission(): Promise<void> {
  await refreshPermission();
  if (usePermission.getState().permission === 'unasked') await follow(system.askPermission());
}
