import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { KeyboardAvoidingView, Linking, StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { ListGroup } from '../../components/base/ListGroup';
import { PressableRow } from '../../components/base/ListRow';
import { Notice } from '../../components/base/Notice';
import { BackHeader, Screen } from '../../components/base/Screen';
import type { Place } from '../../domain/place';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState, useStore } from '../../state/StoreContext';
import { isFirstRunComplete } from '../../state/appState';
import { selectDeviceLocation, selectPlace } from '../../state/placeSelection';
import { SearchField } from './SearchField';
import { usePlaceSearch, type SearchResult } from './usePlaceSearch';

type PlaceListProps = { title?: string; places: Place[]; selectedId?: string; onSelect: (place: Place) => void };

function PlaceList({ title, places, selectedId, onSelect }: PlaceListProps) {
  return (
    <ListGroup title={title}>
      {places.map((place) => (
        <PressableRow
          key={place.id}
          icon="MapPin"
          title={place.label}
          subtitle={place.regionLabel}
          isSelected={place.id === selectedId}
          trailingIcon={place.id === selectedId ? 'Check' : null}
          onPress={() => onSelect(place)}
        />
      ))}
    </ListGroup>
  );
}

function SearchResults({ result, onSelect }: { result: SearchResult; onSelect: (place: Place) => void }) {
  const { t } = useFormatter();
  const { saved, device } = useAppState().places;
  if (result.status === 'unavailable') {
    return (
      <EmptyState
        icon="TriangleAlert"
        tone="workable"
        title={t('search.unavailable.title')}
        text={t('search.unavailable.text')}
      />
    );
  }
  if (result.status === 'done') {
    if (result.places.length > 0) return <PlaceList places={result.places} onSelect={onSelect} />;
    return (
      <EmptyState icon="SearchX" tone="neutral" title={t('search.noMatch.title')} text={t('search.noMatch.text')} />
    );
  }
  if (saved) {
    return (
      <PlaceList
        title={t('search.saved')}
        places={[saved]}
        selectedId={device ? undefined : saved.id}
        onSelect={onSelect}
      />
    );
  }
  return <EmptyState icon="MapPin" tone="accent" title={t('search.empty.title')} text={t('search.empty.text')} />;
}

function LocationProblem() {
  const { t } = useFormatter();
  const { locationStatus } = useAppState();
  if (locationStatus !== 'denied' && locationStatus !== 'unavailable') return null;
  const settingsAction = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <Notice
      icon="LocateOff"
      tone="accent"
      text={t(`location.${locationStatus}`)}
      action={locationStatus === 'denied' ? settingsAction : undefined}
    />
  );
}

export function PlaceSearchScreen() {
  const store = useStore();
  const navigation = useNavigation();
  const { t } = useFormatter();
  const isLocating = useAppState().locationStatus === 'locating';
  const [text, setText] = useState('');
  const result = usePlaceSearch(text);
  const [isFirstRun] = useState(() => !isFirstRunComplete(store.state));

  /** On first run, the navigator replaces this screen by itself once there is a place. */
  function closeScreen() {
    if (!isFirstRun && navigation.isFocused()) navigation.goBack();
  }

  function handleSelect(place: Place) {
    selectPlace(store, place);
    closeScreen();
  }

  async function locateDevice() {
    if ((await selectDeviceLocation(store)) === 'located') closeScreen();
  }

  const header = (
    <>
      <BackHeader title={t('search.title')} onBack={navigation.goBack} />
      <SearchField value={text} onChange={setText} />
    </>
  );
  const hasPlaces = result.status === 'done' && result.places.length > 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen header={header}>
        {!hasPlaces && <LocationProblem />}
        <SearchResults result={result} onSelect={handleSelect} />
        {hasPlaces && <LocationProblem />}
        <Button
          isSecondary
          icon="Locate"
          label={t(isLocating ? 'location.locating' : 'search.useLocation')}
          isBusy={isLocating}
          onPress={() => void locateDevice()}
        />
        <AppText variant="caption" color="textMuted" style={styles.privacy}>
          {t('search.privacy')}
        </AppText>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, privacy: { textAlign: 'center', paddingHorizontal: 8 } });
