import type { AssetValuation } from '@crypto-news/core/portfolio/valuation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CoinIcon } from '../../components/CoinIcon';
import { Text } from '../../components/Text';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { Profit } from './Profit';
import { rowStyles } from './rowStyles';
import { useCoinLabel } from './useCoinLabel';

interface Props {
  asset: AssetValuation;
  currency: string;
  isReadOnly: boolean;
  onPress: () => void;
}

export function AssetRow({ asset, currency, isReadOnly, onPress }: Props) {
  const { t } = useTranslation('portfolio');
  const format = useMoneyFormat();
  const { symbol, iconUrl, isUnlisted } = useCoinLabel(asset.coinId);
  return (
    <View style={rowStyles.spaced}>
      <Card padding="row" onPress={onPress} style={rowStyles.row}>
        <CoinIcon symbol={symbol} iconUrl={iconUrl} />
        <View style={rowStyles.sides}>
          <View style={rowStyles.start}>
            <Text variant="strong">{symbol}</Text>
            {asset.quantity?.isZero() ? (
              <Text variant="caption">{t('row.closed')}</Text>
            ) : (
              <Text variant="numberSmall" tone="muted">
                {format.quantity(asset.quantity, isUnlisted ? undefined : symbol)}
              </Text>
            )}
            {isReadOnly && (
              <Text variant="caption" tone="gold">
                {t('readOnly.label')}
              </Text>
            )}
          </View>
          <View style={rowStyles.end}>
            <Text variant="numberStrong">{format.money(asset.value, currency)}</Text>
            {asset.gap ? (
              <Text variant="caption" tone="warning" align="end">
                {t(`row.${asset.gap}`)}
              </Text>
            ) : (
              <Profit figures={asset} currency={currency} isSmall />
            )}
          </View>
        </View>
      </Card>
    </View>
  );
}
