import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Column, Icon, LiveIndicator, Row, Text, Touchable } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useLiveStatus } from '../../../store/liveStatusStore';
import { FIXED_BOX_FONT_SCALE, sizes } from '../../../theme';
import { formatDate } from '../../../utils/format';
import { getFirstName } from '../../../utils/names';

interface HomeTitleProps {
  /** The site that the counts cover, for a user who can change it. It replaces today's date. */
  siteFilter?: { label: string; onPress: () => void };
}

export function HomeTitle({ siteFilter }: HomeTitleProps): ReactElement {
  const { user, canApprove, isGuard } = useCurrentUser();
  const { getToday, getWallTime } = useFormatter();
  const isNarrowWindow = useIsNarrowWindow();
  // An employee's Home rarely changes, so it mentions the connection only when that is lost.
  const showsLiveStatus = useLiveStatus() === 'interrupted' || canApprove || isGuard;

  const content = (
    <Row style={styles.content}>
      {!isNarrowWindow && <Avatar name={user.fullName} tone="info" size={44} />}
      <Column fill gap="none">
        <Text
          role={siteFilter ? undefined : 'heading'}
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
        >
          {getGreeting(getWallTime(new Date()))}, {getFirstName(user.fullName)}
        </Text>
        <Row gap="sm">
          {siteFilter ? (
            <Row gap="xxs" style={styles.shrinking}>
              <Subtitle isLink>{siteFilter.label}</Subtitle>
              <Icon name="chevron-down" size={14} color="info" />
            </Row>
          ) : (
            <Subtitle>{formatDate(getToday(), showsLiveStatus ? 'short' : 'long')}</Subtitle>
          )}
          {showsLiveStatus && <LiveIndicator inline />}
        </Row>
      </Column>
    </Row>
  );

  if (!siteFilter) return content;
  return (
    <Touchable accessibilityHint="Chooses the site to show" onPress={siteFilter.onPress}>
      {content}
    </Touchable>
  );
}

function Subtitle({ isLink, children }: { isLink?: boolean; children: ReactNode }): ReactElement {
  return (
    <Text
      variant={isLink ? 'captionStrong' : 'caption'}
      color={isLink ? 'info' : 'textSecondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
      style={styles.shrinking}
    >
      {children}
    </Text>
  );
}

function getGreeting(wallTime: string): string {
  if (wallTime < '04:00' || wallTime >= '17:00') return 'Good evening';
  return wallTime < '12:00' ? 'Good morning' : 'Good afternoon';
}

const styles = StyleSheet.create({
  content: { minHeight: sizes.touchTarget },
  shrinking: { flexShrink: 1 },
});
