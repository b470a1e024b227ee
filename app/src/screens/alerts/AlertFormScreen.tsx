import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/routes';
import { newId } from '../../platform/ids';
import { alertRecords } from '../../state/alerts/records';
import { usePreferences } from '../../state/preferences';
import { AlertForm } from './AlertForm';
import { AlertsPending } from './AlertsPending';
import { alertDrafts, toValues } from './alertValues';

const BLANK = { type: 'price', repeat: 'once', lower: null, upper: null } as const;

export function AlertFormScreen({ route }: ScreenProps<'AlertForm'>) {
  const { alertId, coinId = null } = route.params ?? {};
  const { t } = useTranslation('alerts');
  const language = useLanguage();
  const currency = usePreferences(({ fiat }) => fiat);
  const status = alertRecords.useStatus();
  const alert = alertRecords.useItems().find(({ id }) => id === alertId);
  // Made once, so that saving twice cannot add two alerts.
  const [idIfNew] = useState(newId);
  const subject = alertId ?? `new/${coinId ?? ''}`;
  const draft = alertDrafts.useDraft(subject);

  const title = t(alert ? 'form.editTitle' : 'form.newTitle');
  if (status !== 'ready' || draft === undefined) return <AlertsPending title={title} />;
  return (
    <AlertForm
      key={subject}
      title={title}
      alertId={alert?.id ?? idIfNew}
      draftSubject={subject}
      draft={draft}
      clean={toValues(alert ?? { ...BLANK, coinId, currency }, language)}
    />
  );
}
