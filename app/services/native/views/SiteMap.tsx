import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { SchematicSiteMap } from '../../../components/SchematicSiteMap';
import type { SiteMapProps } from '../../views';
import { TiledSiteMap } from './TiledSiteMap';

/** Android crashes when it mounts a Google map without an API key. Apple Maps needs none. */
export function SiteMap(props: SiteMapProps): ReactElement {
  const hasTiles = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return hasTiles ? <TiledSiteMap {...props} /> : <SchematicSiteMap {...props} />;
}
