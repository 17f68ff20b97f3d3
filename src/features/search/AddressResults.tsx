import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { AddressMatch, GeocodeAnswer } from '@core/geocode/geocodeApi';
import { showFoundPlace } from '@state/foundPlaceStore';
import { useNetworkStore } from '@state/networkStore';
import { searchAddresses, useSearchStore, type AddressSearch } from '@state/searchStore';
import { goBack, ListRow, RowGroup, SectionHeading } from '@ui/kit';

import { Footnote } from './Footnote';

function pick(match: AddressMatch): void {
  showFoundPlace(match, match.name, match.detail);
  goBack();
}

function Answer({ results, attribution }: GeocodeAnswer): ReactElement {
  const { t } = useTranslation('search');
  if (results.length === 0) return <Footnote text={t('noAddresses')} />;
  return (
    <>
      <RowGroup>
        {results.map((match, index) => (
          <ListRow
            key={index}
            icon="map-marker-outline"
            label={match.name}
            description={match.detail}
            onPress={() => pick(match)}
          />
        ))}
      </RowGroup>
      <Footnote text={attribution} />
    </>
  );
}

function StatusRow({ status }: Pick<AddressSearch, 'status'>): ReactElement {
  const { t } = useTranslation('search');
  const online = useNetworkStore((state) => state.online);
  if (status === 'loading') {
    return <ListRow leading={<ActivityIndicator size={24} aria-hidden />} label={t('lookingUp')} />;
  }
  if (status === 'noServer') {
    return (
      <ListRow
        icon="server-off"
        label={t('needsServer')}
        description={t('setServer')}
        onPress={() => router.push('/backup')}
      />
    );
  }
  return status === 'unreachable' || !online ? (
    <ListRow
      icon="cloud-off-outline"
      label={t('needsConnection')}
      description={t('retry')}
      onPress={searchAddresses}
    />
  ) : (
    <ListRow
      icon="magnify"
      label={t('lookUp')}
      description={t('lookUpNote')}
      onPress={searchAddresses}
    />
  );
}

export function AddressResults(): ReactElement {
  const { t } = useTranslation('search');
  const addresses = useSearchStore((state) => state.addresses);
  return (
    <>
      <SectionHeading title={t('addresses')} />
      {addresses.status === 'answered' ? (
        <Answer {...addresses} />
      ) : (
        <RowGroup>
          <StatusRow status={addresses.status} />
        </RowGroup>
      )}
    </>
  );
}
