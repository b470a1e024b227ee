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
        <View style={rowStyles.body}>
          <View style={rowStyles.line}>
            <Text variant="strong" style={rowStyles.start}>
              {symbol}
            </Text>
            <Text variant="numberStrong" align="end" style={rowStyles.end}>
              {format.money(asset.value, currency)}
            </Text>
          </View>
          <View style={rowStyles.line}>
            {asset.quantity?.isZero() ? (
              <Text variant="caption">{t('row.closed')}</Text>
            ) : (
              <Text variant="numberSmall" tone="muted" style={rowStyles.start}>
                {format.quantity(asset.quantity, isUnlisted ? undefined : symbol)}
              </Text>
            )}
            <View style={rowStyles.end}>
              {asset.gap ? (
                <Text variant="caption" tone="warning" align="end">
                  {t(`row.${asset.gap}`)}
                </Text>
              ) : (
                <Profit figures={asset} currency={currency} isSmall />
              )}
            </View>
          </View>
          {isReadOnly && (
            <Text variant="caption" tone="gold">
              {t('readOnly.label')}
            </Text>
          )}
        </View>
      </Card>
    </View>
  );
}
