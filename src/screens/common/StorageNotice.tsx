import { Notice } from '../../components/base/Notice';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState, useStore } from '../../state/StoreContext';
import { resumeApp } from '../../state/lifecycle';

export function StorageNotice() {
  const store = useStore();
  const { t } = useFormatter();
  if (useAppState().failedRecords.length === 0) return null;
  const action = { label: t('common.retry'), onPress: () => void resumeApp(store) };
  return <Notice icon="TriangleAlert" tone="not_today" text={t('status.storageFailed')} action={action} />;
}
