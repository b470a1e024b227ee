import type { PlanId } from '@crypto-news/core/api/billing';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isUnreachable, reportUnlessOffline } from '../../api/errors';
import { billing } from '../../billing/billing';
import { showToast } from '../../components/Toast';
import { setEntitlement } from '../../state/entitlement';

type Problem = 'offline' | 'purchase' | 'restore' | 'nothingToRestore';

/** Buys a plan or restores one, and then returns to the screen that led here. */
export function usePurchase() {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: (order: PlanId | 'restore') =>
      order === 'restore' ? billing.restore() : billing.purchase(order),
    onError: (cause) => reportUnlessOffline(cause, 'buying PRO'),
    async onSuccess(entitlement) {
      if (!entitlement) return;
      await setEntitlement(entitlement);
      if (entitlement.plan === 'free') return;
      if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
      showToast(t(`started.${entitlement.plan}`));
    },
  });

  const isRestore = variables === 'restore';
  function findProblem(): Problem | null {
    if (isUnreachable(error)) return 'offline';
    if (error) return isRestore ? 'restore' : 'purchase';
    if (data?.plan === 'free') return isRestore ? 'nothingToRestore' : 'purchase';
    return null;
  }
  return {
    order: mutate,
    isBuying: isPending && !isRestore,
    isRestoring: isPending && isRestore,
    problem: findProblem(),
  };
}
