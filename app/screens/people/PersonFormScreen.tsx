import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { createUser, updateUser, type User, type UserCreate } from '../../api/generated';
import { getUserOptions, listSitesOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Card,
  CheckboxField,
  FormLoader,
  FormScreen,
  PersonField,
  QueryView,
  SwitchField,
  TextField,
  TextLink,
  WorkWeekField,
} from '../../components';
import { useAppNavigation, type ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequestId } from '../../hooks/useRequestId';
import { useScreenForm } from '../../hooks/useScreenForm';
import { showToast } from '../../store/toastStore';
import { formatWorkWeek } from '../../utils/workWeek';
import {
  buildPersonUpdate,
  getPersonFormDefaults,
  personFormSchema,
  roleOptions,
} from './personForm';
import { useUserInvalidation } from './useUserInvalidation';

export function PersonFormScreen({ route }: ScreenProps<'PersonForm'>): ReactElement {
  const userId = route.params?.userId;
  return userId ? <StoredPersonForm userId={userId} /> : <PersonForm />;
}

function StoredPersonForm({ userId }: { userId: string }): ReactElement {
  const query = useQuery(getUserOptions({ path: { id: userId } }));
  return (
    <FormLoader title="Edit person" query={query}>
      {(person) => <PersonForm initialPerson={person} />}
    </FormLoader>
  );
}

function PersonForm({ initialPerson }: { initialPerson?: User }): ReactElement {
  // A refetch changes the prop, but not the values that the form started from.
  const [person] = useState(initialPerson);
  const navigation = useAppNavigation();
  const { organization } = useCurrentUser();
  const requestId = useRequestId();
  const invalidateUsers = useUserInvalidation();
  const form = useScreenForm({
    resolver: zodResolver(personFormSchema),
    defaultValues: getPersonFormDefaults(person, organization),
  });
  const { control } = form;
  const [roles, hasOwnWorkWeek] = useWatch({ control, name: ['roles', 'hasOwnWorkWeek'] });
  const isGuard = roles.includes('guard');
  const sitesQuery = useQuery({ ...listSitesOptions(), enabled: isGuard });

  async function savePerson(values: Omit<UserCreate, 'id'>): Promise<void> {
    if (person) {
      await updateUser({
        path: { id: person.id },
        body: buildPersonUpdate(person, values),
      });
    } else {
      await createUser({ body: { ...values, id: requestId } });
    }
    invalidateUsers();
    showToast(person ? 'Changes saved' : `Invite sent to ${values.fullName}`);
  }

  return (
    <FormScreen
      title={person ? 'Edit person' : 'Invite'}
      form={form}
      submitLabel={person ? 'Save changes' : 'Send invite'}
      onSubmit={savePerson}
      headerRight={
        !person && (
          <TextLink label="Paste a list" onPress={() => navigation.replace('PeopleImport')} />
        )
      }
    >
      <Card>
        <TextField
          control={control}
          name="fullName"
          label="Full name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="email"
          label="Work email"
          hint={
            person
              ? 'A new email signs them out and gets a new invite.'
              : 'They get a link to install Lintel, and sign in with this email.'
          }
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <PersonField
          control={control}
          name="reportingHeadId"
          label="Reports to"
          hint="Decides their requests."
          roles={['supervisor', 'admin']}
          excludedUserId={person?.id}
          noneLabel="The admins"
        />
      </Card>
      <Card>
        <CheckboxField control={control} name="roles" label="Roles" options={roleOptions} />
      </Card>
      {isGuard && (
        <QueryView query={sitesQuery}>
          {({ items }) => (
            <Card>
              <CheckboxField
                control={control}
                name="siteIds"
                label="Sites they guard"
                hint={
                  items.length > 0
                    ? 'A guard can scan only at these sites.'
                    : 'Add a site first, then assign it here.'
                }
                options={items.map(({ id, name }) => ({ value: id, label: name }))}
              />
            </Card>
          )}
        </QueryView>
      )}
      <Card>
        <SwitchField
          control={control}
          name="hasOwnWorkWeek"
          label="Own work week"
          hint={`Everyone else works ${formatWorkWeek(organization.workWeek)}`}
        />
        {hasOwnWorkWeek && <WorkWeekField control={control} name="workWeek" label="Working days" />}
      </Card>
    </FormScreen>
  );
}
