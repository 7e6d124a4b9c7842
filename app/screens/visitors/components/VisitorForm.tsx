import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Site } from '../../../api/generated';
import {
  Card,
  ChoiceField,
  FormScreen,
  PersonField,
  SegmentedField,
  SwitchField,
  TextField,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatter } from '../../../hooks/useFormatter';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { useCreateVisitor } from '../hooks/useCreateVisitor';
import { getDefaultValues, visitorFormSchema } from '../visitorForm';
import { PhotoField } from './PhotoField';
import { WindowFields } from './WindowFields';

const stayOptions = ['1', '2', '4', '8'].map((hours) => ({ value: hours, label: `${hours} h` }));

interface VisitorFormProps {
  title: string;
  /** A walk-in starts now, and the guard names its host. */
  isWalkIn: boolean;
  sites: Site[];
  defaultSiteId: string;
}

export function VisitorForm({
  title,
  isWalkIn,
  sites,
  defaultSiteId,
}: VisitorFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { user } = useCurrentUser();
  const formatter = useFormatter();
  const createVisitor = useCreateVisitor(isWalkIn);
  const defaultHost = isWalkIn ? null : { id: user.id, fullName: user.fullName };
  const form = useScreenForm({
    resolver: zodResolver(visitorFormSchema),
    defaultValues: getDefaultValues(defaultHost, defaultSiteId, formatter),
  });
  const { control, formState } = form;
  const [host, approve] = useWatch({ control, name: ['host', 'approve'] });
  const isHost = host?.id === user.id;
  const hostSubmitLabel = approve ? 'Create pass' : 'Save visit';

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={isHost ? hostSubmitLabel : 'Ask the host'}
      onSubmit={createVisitor}
      onSuccess={({ id }) => navigation.replace('Visitor', { visitorId: id })}
    >
      <Card>
        <PhotoField control={control} />
        {/* Autofill would offer the details of the phone's owner, who is not the visitor. */}
        <TextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <TextField
          control={control}
          name="phone"
          label="Phone (optional)"
          keyboardType="phone-pad"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="company"
          label="Company (optional)"
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('purpose')}
        />
        <TextField
          control={control}
          name="purpose"
          label="Purpose (optional)"
          placeholder="Meeting, interview, delivery…"
        />
      </Card>
      <Card>
        <PersonField control={control} name="host" label="Host" />
        {(sites.length > 1 || formState.errors.siteId) && (
          <ChoiceField
            control={control}
            name="siteId"
            label="Site"
            options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        {isWalkIn ? (
          <SegmentedField
            control={control}
            name="stayHours"
            label="Expected stay"
            options={stayOptions}
          />
        ) : (
          <WindowFields form={form} />
        )}
        {isHost && (
          <SwitchField
            control={control}
            name="approve"
            label="Approve now"
            hint="Creates the pass right away."
          />
        )}
      </Card>
    </FormScreen>
  );
}
