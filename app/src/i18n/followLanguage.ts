import { usePreferences } from '../state/preferences';
import { reloadForDirection, setDirection } from './direction';
import { i18n } from './i18n';

/** Keeps the interface in the chosen language. Call it once the preferences are loaded. */
export function followLanguage(): () => void {
  const { uiLanguage: first } = usePreferences.getState();
  void i18n.changeLanguage(first);
  // No reload at launch: a phone that refused the direction would reload for ever.
  setDirection(first);

  // The store changes only after the save, so the reload loses nothing.
  return usePreferences.subscribe(({ uiLanguage }, previous) => {
    if (uiLanguage === previous.uiLanguage) return;
    void i18n.changeLanguage(uiLanguage);
    if (setDirection(uiLanguage)) void reloadForDirection();
  });
}
