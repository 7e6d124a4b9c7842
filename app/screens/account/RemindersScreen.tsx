import { useState, type ReactElement } from 'react';

import {
  Banner,
  ConfirmSheet,
  IconCircle,
  ListCard,
  Screen,
  SwitchRow,
  Text,
} from '../../components';
import { usePreference } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import { usePermission } from '../../hooks/usePermission';

export function RemindersScreen(): ReactElement {
  const { localNotifications, siteExit } = useServices();
  const notifications = usePermission(localNotifications);
  const backgroundLocation = usePermission(siteExit);
  const [isAutoPunchOutOn, setIsAutoPunchOutOn] = usePreference('isAutoPunchOutReminderOn');
  const [isSiteExitOn, setIsSiteExitOn] = usePreference('isSiteExitReminderOn');
  const [isConsentVisible, setIsConsentVisible] = useState(false);
  const settingsAction = useOpenSettingsAction();
  const lacksBackgroundLocation =
    backgroundLocation.status !== null && backgroundLocation.status !== 'granted';

  async function enableSiteExitReminder(): Promise<void> {
    setIsConsentVisible(false);
    await backgroundLocation.requestPermission();
    setIsSiteExitOn(true);
  }

  return (
    <Screen title="Reminders">
      {notifications.status === 'undetermined' && (
        <Banner
          message="Reminders arrive as notifications."
          action={{ label: 'Allow', onPress: notifications.requestPermission }}
        />
      )}
      {notifications.status === 'denied' && (
        <Banner
          tone="warning"
          message="Notifications are off, so no reminder can reach you."
          action={settingsAction}
        />
      )}
      <ListCard>
        <SwitchRow
          label="Before auto punch-out"
          description="30 minutes before you’re punched out automatically"
          leading={<IconCircle icon="alarm-outline" tone="warning" />}
          value={isAutoPunchOutOn}
          onChange={setIsAutoPunchOutOn}
        />
        <SwitchRow
          label="When I leave the site"
          description="If you leave while you’re still punched in"
          leading={<IconCircle icon="walk-outline" tone="info" />}
          value={isSiteExitOn}
          onChange={(isOn) => (isOn ? setIsConsentVisible(true) : setIsSiteExitOn(false))}
        />
      </ListCard>
      {isSiteExitOn && lacksBackgroundLocation && (
        <Banner
          tone="warning"
          message="This reminder needs location access set to “Always”."
          action={settingsAction}
        />
      )}
      <Text variant="caption" color="textSecondary">
        Lintel also reminds you when a punch is still waiting to sync.
      </Text>

      {/* Google Play requires this disclosure before the background location prompt. */}
      <ConfirmSheet
        visible={isConsentVisible}
        title="Use location in the background?"
        description="While you’re punched in, your phone checks now and then whether you’ve left the site, even when Lintel is closed. No position is stored or sent to your workplace."
        confirmLabel="Continue"
        cancelLabel="Not now"
        onConfirm={enableSiteExitReminder}
        onClose={() => setIsConsentVisible(false)}
      />
    </Screen>
  );
}
