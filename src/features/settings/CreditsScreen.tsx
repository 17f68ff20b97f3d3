import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { appInfo } from '@state/appInfo';
import { RowGroup, ScreenFrame, SectionHeading } from '@ui/kit';

import { LinkRow } from './LinkRow';

const CREDITS = {
  data: [
    ['© OpenStreetMap contributors', 'ODbL', 'https://www.openstreetmap.org/copyright'],
    ['OpenTopoMap, SRTM', 'CC BY-SA', 'https://opentopomap.org/about'],
    ['OpenCycleMap', '© Thunderforest', 'https://www.thunderforest.com/'],
    ['GeoNames', 'CC BY', 'https://www.geonames.org/'],
  ],
  design: [
    ['IBM Plex Sans', 'SIL OFL 1.1', 'https://github.com/IBM/plex'],
    ['Material Design Icons', 'Apache 2.0', 'https://pictogrammers.com/library/mdi/'],
  ],
  software: [
    ['React Native', 'MIT', 'https://reactnative.dev/'],
    ['Expo', 'MIT', 'https://expo.dev/'],
    ['React Native Paper', 'MIT', 'https://github.com/callstack/react-native-paper'],
    ['react-native-maps', 'MIT', 'https://github.com/react-native-maps/react-native-maps'],
    ['MapLibre GL JS', 'BSD 3-Clause', 'https://maplibre.org/'],
  ],
} as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ScreenFrame
      scroll
      title={t('credits.title')}
      subtitle={t('about.version', { version: appInfo.version })}
    >
      {(['data', 'design', 'software'] as const).map((section) => (
        <Fragment key={section}>
          <SectionHeading title={t(`credits.${section}`)} />
          <RowGroup>
            {CREDITS[section].map(([name, licence, url]) => (
              <LinkRow key={name} label={name} description={licence} url={url} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScreenFrame>
  );
}
