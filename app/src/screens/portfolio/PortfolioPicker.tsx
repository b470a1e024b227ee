import type { Portfolio } from '@crypto-news/core/portfolio/schemas';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { OptionPicker } from '../../components/OptionPicker';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { mayAddPortfolio } from '../../state/portfolio/limits';
import {
  changePortfolio,
  createPortfolio,
  deletePortfolio,
} from '../../state/portfolio/portfolioEdits';
import { chosenPortfolioId, usePortfolios } from '../../state/portfolio/records';
import { space } from '../../theme/metrics';
import { NameSheet } from './NameSheet';

type Cover = 'picker' | 'actions' | 'create' | 'rename' | 'delete';

interface Props {
  /** Undefined before the first one is made. */
  portfolio: Portfolio | undefined;
  isReadOnly: boolean;
}

export function PortfolioPicker({ portfolio, isReadOnly }: Props) {
  const { t } = useTranslation(['portfolio', 'common']);
  const navigation = useNavigation();
  const portfolios = usePortfolios();
  const [open, setOpen] = useState<Cover>();
  const cover = (name: Cover) => ({ isOpen: open === name, onClose: () => setOpen(undefined) });
  const { id = '', name = '' } = portfolio ?? {};

  async function add() {
    if (await mayAddPortfolio()) setOpen('create');
    else navigation.navigate('Paywall', { reason: 'portfolios' });
  }

  return (
    <View style={styles.line}>
      <View style={styles.start}>
        {portfolio && (
          <Touchable
            aria-label={t('common:choice', { label: t('portfolio'), value: name })}
            onPress={() => setOpen('picker')}
            style={styles.choice}
          >
            <Text variant="section" isContent style={styles.name}>
              {name}
            </Text>
            <Icon icon={ChevronDown} />
          </Touchable>
        )}
      </View>
      {portfolio ? (
        <>
          <IconButton icon={Plus} tone="link" label={t('create')} onPress={add} />
          <IconButton icon={Ellipsis} label={t('actions')} onPress={() => setOpen('actions')} />
        </>
      ) : (
        <Button isCompact variant="quiet" icon={Plus} label={t('create')} onPress={add} />
      )}

      <OptionPicker
        {...cover('picker')}
        title={t('common:tabs.portfolios')}
        options={portfolios.map((other) => ({ value: other.id, label: other.name }))}
        value={id}
        onSelect={chosenPortfolioId.set}
      />
      <ActionSheet
        {...cover('actions')}
        title={name}
        actions={[
          {
            label: t('rename'),
            icon: Pencil,
            disabled: isReadOnly,
            onPress: () => setOpen('rename'),
          },
          {
            label: t('delete.action'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setOpen('delete'),
          },
        ]}
      />
      <NameSheet
        {...cover('create')}
        title={t('create')}
        onSave={async (typed) => (await createPortfolio(typed)) !== null}
      />
      <NameSheet
        {...cover('rename')}
        title={t('rename')}
        name={name}
        onSave={(typed) => changePortfolio(id, { name: typed })}
      />
      <ConfirmDialog
        {...cover('delete')}
        isDestructive
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        onConfirm={() => deletePortfolio(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingTop: space.xs,
  },
  start: { flex: 1, alignItems: 'flex-start' },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
