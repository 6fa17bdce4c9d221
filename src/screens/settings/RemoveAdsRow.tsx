import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { Touchable } from '../../components/base/Touchable';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState, useStore } from '../../state/StoreContext';
import type { AppState } from '../../state/appState';
import { buyAdRemoval, loadPrice } from '../../state/purchases';
import { usePalette } from '../../theme/PaletteContext';

function PillButton({ text, label, onPress }: { text: string; label: string; onPress: () => void }) {
  return (
    <Touchable
      label={label}
      hitSlop={6}
      onPress={onPress}
      style={[styles.pill, { backgroundColor: usePalette().accent }]}
    >
      <AppText variant="label" color="onAccent">
        {text}
      </AppText>
    </Touchable>
  );
}

function PurchaseControl() {
  const store = useStore();
  const { t } = useFormatter();
  const { accent } = usePalette();
  const { price, purchaseStatus } = useAppState();

  if (purchaseStatus === 'pending') return <Icon name="Clock" color="textMuted" />;
  if (purchaseStatus === 'purchasing')
    return <ActivityIndicator color={accent} aria-label={t('settings.ads.purchasing')} />;
  switch (price.status) {
    case 'loading':
      return <ActivityIndicator color={accent} aria-label={t('settings.ads.loadingPrice')} />;
    case 'unreachable':
      return <PillButton text={t('common.retry')} label={t('common.retry')} onPress={() => void loadPrice(store)} />;
    case 'loaded':
      return (
        <PillButton
          text={price.text}
          label={t('settings.ads.buy', { price: price.text })}
          onPress={() => void buyAdRemoval(store)}
        />
      );
  }
}

function getSubtitleKey(purchaseStatus: AppState['purchaseStatus'], price: AppState['price']) {
  if (purchaseStatus === 'purchasing') return 'purchasing';
  if (purchaseStatus === 'pending') return 'awaitingApproval';
  return price.status === 'loading' ? 'loadingPrice' : 'removeText';
}

export function RemoveAdsRow() {
  const { t } = useFormatter();
  const { entitlement, price, purchaseStatus } = useAppState();
  if (entitlement.adFree) {
    const checkMark = <Icon name="CircleCheck" size={24} color="good" />;
    return (
      <ListRow
        icon="BadgeCheck"
        title={t('settings.ads.owned')}
        subtitle={t('settings.ads.ownedText')}
        accessory={checkMark}
      />
    );
  }
  return (
    <ListRow
      icon="BadgeCheck"
      title={t('settings.ads.remove')}
      subtitle={t(`settings.ads.${getSubtitleKey(purchaseStatus, price)}`)}
    >
      <PurchaseControl />
    </ListRow>
  );
}

const styles = StyleSheet.create({ pill: { borderRadius: 22, paddingVertical: 8, paddingHorizontal: 14 } });
