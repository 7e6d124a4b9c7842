import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../context/ServicesContext';
import type { SiteMapProps } from '../services';
import { spacing } from '../theme';
import { Card } from './Card';
import { Column } from './Layout';

/** A card whose top is a map, with `children` under it. */
export function MapCard({
  children,
  ...mapProps
}: Omit<SiteMapProps, 'style'> & { children: ReactNode }): ReactElement {
  const { SiteMap } = useServices().views;
  return (
    <Card style={styles.card}>
      <SiteMap {...mapProps} style={styles.map} />
      <Column style={styles.body}>{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 220 },
  body: { padding: spacing.lg },
});
