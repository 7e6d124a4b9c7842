import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { addYears } from 'date-fns';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { issueCard, issueMissingCards } from '../../../api/generated';
import { getCardCountsOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { Card, DateField, FormScreen, PersonField, RadioField } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import { useRequestId } from '../../../hooks/useRequestId';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { showToast } from '../../../store/toastStore';
import { formatCount } from '../../../utils/format';
import { personSchema } from '../../../utils/formSchemas';
import { parsePlainDate, toPlainDate } from '../../../utils/plainDate';
import { ReplacementNotice } from './ReplacementNotice';

const DEFAULT_VALIDITY_YEARS = 1;
const MAX_VALIDITY_YEARS = 10;

const schema = z
  .object({
    recipients: z.enum(['person', 'everyone']),
    person: personSchema,
    expiryDate: z.string().min(1, 'Choose the last day'),
  })
  .refine(({ recipients, person }) => recipients === 'everyone' || person !== null, {
    path: ['person'],
    message: 'Choose who gets the card',
  });

type Values = z.infer<typeof schema>;

export function IssueCardForm({
  recipients: initialRecipients = 'person',
  person: initialPerson = null,
}: Partial<Pick<Values, 'recipients' | 'person'>>): ReactElement {
  const requestId = useRequestId();
  const invalidateTags = useInvalidateTags();
  const missingCount = useQuery(getCardCountsOptions()).data?.missingCount;
  const today = useFormatter().getToday();
  const getDateInYears = (yearCount: number): string =>
    toPlainDate(addYears(parsePlainDate(today), yearCount));

  const form = useScreenForm({
    resolver: zodResolver(schema),
    defaultValues: {
      recipients: initialRecipients,
      person: initialPerson,
      expiryDate: getDateInYears(DEFAULT_VALIDITY_YEARS),
    },
  });
  const { control } = form;
  const [recipients, person] = useWatch({ control, name: ['recipients', 'person'] });

  async function issueCards({ expiryDate, ...values }: Values): Promise<void> {
    if (values.recipients === 'everyone') {
      const { issuedCount } = (await issueMissingCards({ body: { expiryDate } })).data;
      showToast(
        issuedCount > 0 ? `${formatCount(issuedCount, 'card')} issued` : 'Everyone has a card',
      );
    } else if (values.person) {
      await issueCard({ body: { id: requestId, userId: values.person.id, expiryDate } });
      showToast(`Card issued to ${values.person.fullName}`);
    }
    invalidateTags('cards', 'dashboard', 'organization', 'users');
  }

  return (
    <FormScreen
      title="Issue a card"
      form={form}
      submitLabel={recipients === 'everyone' ? 'Issue cards' : 'Issue card'}
      onSubmit={issueCards}
    >
      <Card>
        <RadioField
          control={control}
          name="recipients"
          label="Issue to"
          options={[
            { value: 'person', label: 'One person', description: 'A first card, or a replacement' },
            {
              value: 'everyone',
              label: 'Everyone without a card',
              description:
                missingCount === undefined
                  ? undefined
                  : `${formatCount(missingCount, 'person', 'people')}, including any whose card was revoked`,
            },
          ]}
        />
      </Card>
      <Card>
        {recipients === 'person' && (
          <>
            <PersonField
              control={control}
              name="person"
              label="Person"
              placeholder="Choose a person"
            />
            {person && <ReplacementNotice userId={person.id} />}
          </>
        )}
        <DateField
          control={control}
          name="expiryDate"
          label="Valid until"
          hint="Card holders get a reminder 14 days before."
          minimumDate={today}
          maximumDate={getDateInYears(MAX_VALIDITY_YEARS)}
        />
      </Card>
    </FormScreen>
  );
}
