import { Platform } from 'react-native';

/** In a browser any scroll counts as a drag, even one that typing causes, and would end the typing. */
export const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';
