import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';

import { updateOrganization, type OrganizationUpdate } from '../../api/generated';
import {
  Card,
  ChoiceField,
  Divider,
  FormScreen,
  NumberField,
  SectionHeader,
  SwitchField,
  TextField,
  WorkWeekField,
} from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useScreenForm } from '../../hooks/useScreenForm';
import { showToast } from '../../store/toastStore';
import { getPolicyFormDefaults, policyFormSchema } from './policyForm';
import { listTimeZoneOptions } from './timeZoneOptions';

export function PolicyScreen(): ReactElement {
  const { organization } = useCurrentUser();
  const queryClient = useQueryClient();
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(organization.timezone),
    [organization.timezone],
  );
  const form = useScreenForm({
    resolver: zodResolver(policyFormSchema),
    defaultValues: getPolicyFormDefaults(organization),
  });
  const { control } = form;

  async function savePolicy(body: OrganizationUpdate): Promise<void> {
    await updateOrganization({ body });
    // The time zone and the work week affect almost every list.
    void queryClient.invalidateQueries();
    showToast('Policy saved');
  }

  return (
    <FormScreen title="Policy" form={form} submitLabel="Save policy" onSubmit={savePolicy}>
      <Card>
        <TextField control={control} name="name" label="Organization name" autoCapitalize="words" />
        <ChoiceField
          control={control}
          name="timezone"
          label="Time zone"
          hint="Work dates and all times in the app follow it."
          searchPlaceholder="City or country"
          options={timeZoneOptions}
        />
      </Card>
      <SectionHeader small title="Punching" />
      <Card>
        <SwitchField
          control={control}
          name="geofenceRequired"
          label="Require being on site"
          hint="Punches outside the site area are refused"
        />
        <Divider />
        <NumberField
          control={control}
          name="autoPunchOutHours"
          label="Punch out automatically after"
          unit="hours"
          hint="Closes a shift when someone forgets to punch out."
        />
      </Card>
      <SectionHeader small title="Working time" />
      <Card>
        <WorkWeekField
          control={control}
          name="workWeek"
          label="Work week"
          hint="Leave and absence count only these days."
        />
        <NumberField
          allowsDecimals
          control={control}
          name="standardDayHours"
          label="Standard day"
          unit="hours"
          hint="What a day marked present without times counts."
        />
      </Card>
      <SectionHeader small title="Privacy" />
      <Card>
        <NumberField
          control={control}
          name="retentionDays"
          label="Keep photos and positions for"
          unit="days"
          hint="Older visitor photos and punch positions are erased for good. Times and hours are kept."
        />
      </Card>
    </FormScreen>
  );
}
