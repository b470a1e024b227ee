import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before a form with unsaved input is left. Render `dialog`, and call `leave` after a save. */
export function useDiscardGuard(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  const leave = () => {
    isSaved.current = true;
    navigation.goBack();
  };
  const dialog = (
    <ConfirmDialog
      isOpen={heldAction !== null}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onClose={() => setHeldAction(null)}
      onConfirm={() => heldAction && navigation.dispatch(heldAction)}
    />
  );
  return { dialog, leave };
}
