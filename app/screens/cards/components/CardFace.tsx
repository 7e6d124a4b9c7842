import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Column, Icon, Logo, Row, StatusPill, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles, shadows, spacing, useTheme } from '../../../theme';
import { groupDigits } from '../../../utils/cardCode';
import { cardStatusAppearances, describeValidity, type CardValidity } from '../cardLabels';

export const CARD_FACE_HEIGHT = 196;
const RING_RADII = [56, 92, 128];
const RINGS_SIZE = 280;

interface CardFaceProps {
  card: CardValidity & { cardNumber: string };
  holderName: string;
}

export function CardFace({ card, holderName }: CardFaceProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { organization } = useCurrentUser();
  const formatter = useFormatter();
  const isActive = card.status === 'active';

  return (
    <View style={[styles.face, !isActive && styles.inactiveFace]}>
      <View aria-hidden style={styles.rings}>
        <Svg width={RINGS_SIZE} height={RINGS_SIZE} fill="none" stroke={colors.onPrimary}>
          {RING_RADII.map((radius) => (
            <Circle key={radius} cx="50%" cy="50%" r={radius} strokeWidth={18} opacity={0.04} />
          ))}
        </Svg>
      </View>
      <Row>
        <Logo size={32} />
        <Column fill>
          <Text variant="bodyStrong" color="onPrimary" numberOfLines={2}>
            {organization.name}
          </Text>
        </Column>
        {isActive && <Icon name="radio-outline" size={26} color="onPrimary" />}
      </Row>
      <Column gap="xxs">
        <Text variant="title" color="onPrimary">
          {holderName}
        </Text>
        <Text color="onPrimarySecondary" style={styles.number}>
          {groupDigits(card.cardNumber)}
        </Text>
      </Column>
      <Row wrap justify="space-between">
        <Text variant="caption" color="onPrimarySecondary">
          {describeValidity(card, formatter)}
        </Text>
        <StatusPill {...cardStatusAppearances[card.status]} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  face: {
    minHeight: CARD_FACE_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: 20,
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: colors.primaryDeep,
    boxShadow: shadows.raised,
  },
  inactiveFace: { backgroundColor: colors.neutralSolid },
  rings: { position: 'absolute', top: -104, right: -107 },
  number: { letterSpacing: 2, fontVariant: ['tabular-nums'] },
}));
