import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SiteMapProps } from '../app/services';

/** Press a point with `fireEvent(screen.getByLabelText(label), 'press', { lat, lng })`. */
export function FakeSiteMap({ label, style }: SiteMapProps): ReactElement {
  return <View accessible role="img" aria-label={label} style={style} />;
}
