import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Appearance } from '../../components/base/Badge';
import { ListGroup } from '../../components/base/ListGroup';
import { PressableRow } from '../../components/base/ListRow';
import { Notice } from '../../components/base/Notice';
import { useAnnouncement } from '../../components/base/useAnnouncement';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState, useStore } from '../../state/StoreContext';
import { showAdPrivacyOptions } from '../../state/ads';
import type { AppState } from '../../state/appState';
import { loadPrice, restoreAdRemoval } from '../../state/purchases';
import { RemoveAdsRow } from './RemoveAdsRow';

const MESSAGE_APPEARANCE = {
  pending: { icon: 'Clock', tone: 'accent' },
  failed: { icon: 'TriangleAlert', tone: 'not_today' },
  store_unreachable: { icon: 'WifiOff', tone: 'workable' },
  nothing_to_restore: { icon: 'Info', tone: 'accent' },
  restored: { icon: 'Check', tone: 'good' },
  privacyOptionsFailed: { icon: 'TriangleAlert', tone: 'workable' },
} satisfies Record<string, Appearance>;

function getPurchaseMessage({ purchaseStatus, price, entitlement }: AppState): keyof typeof MESSAGE_APPEARANCE | null {
  if (entitlement.adFree) return purchaseStatus === 'restored' ? purchaseStatus : null;
  if (purchaseStatus === 'purchasing' || purchaseStatus === 'restoring') return null;
  if (purchaseStatus !== 'idle') return purchaseStatus;
  return price.status === 'unreachable' ? 'store_unreachable' : null;
}

export function AdsSection() {
  const store = useStore();
  const { t } = useFormatter();
  const state = useAppState();
  const { adFree } = state.entitlement;
  const [hasPrivacyFormFailed, setHasPrivacyFormFailed] = useState(false);
  const message = getPurchaseMessage(state) ?? (hasPrivacyFormFailed && !adFree ? 'privacyOptionsFailed' : null);
  useAnnouncement(message && t(`settings.ads.${message}`), useIsFocused());
  useFocusEffect(useCallback(() => void loadPrice(store), [store]));

  return (
    <>
      <ListGroup title={t('settings.ads.title')}>
        <RemoveAdsRow />
        {!adFree && (
          <PressableRow
            icon="RotateCcw"
            title={t('settings.ads.restore')}
            subtitle={state.purchaseStatus === 'restoring' ? t('settings.ads.restoring') : undefined}
            trailingIcon={null}
            onPress={() => void restoreAdRemoval(store)}
          />
        )}
        {!adFree && state.adConsent?.isPrivacyOptionsRequired && (
          <PressableRow
            icon="ShieldCheck"
            title={t('settings.ads.privacyOptions')}
            onPress={() => void showAdPrivacyOptions(store).then((wasShown) => setHasPrivacyFormFailed(!wasShown))}
          />
        )}
      </ListGroup>
      {message !== null && <Notice text={t(`settings.ads.${message}`)} {...MESSAGE_APPEARANCE[message]} />}
    </>
  );
}
