import type { ReactElement } from 'react';

import type { AttentionItem } from '../../../api/generated';
import { IconCircle, ListCard, ListRow, SectionHeader } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/format';

export function AttentionSection({ items }: { items: AttentionItem[] }): ReactElement | null {
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title="Needs your attention" />
      <ListCard>
        {items.map((item) => (
          <AttentionRow key={`${item.kind}:${item.visitorId ?? item.date}`} item={item} />
        ))}
      </ListCard>
    </>
  );
}

function AttentionRow({ item }: { item: AttentionItem }): ReactElement {
  const navigation = useAppNavigation();
  const { kind, date, inTime, outTime, visitorId = '', visitorName } = item;
  const dateText = useFormatter().formatRelativeDate(date);

  switch (kind) {
    case 'visitApproval':
      return (
        <ListRow
          leading={<IconCircle icon="person-add-outline" tone="info" />}
          title={`${visitorName} wants to visit`}
          subtitle={joinDetails(dateText, 'Approve or reject')}
          onPress={() => navigation.navigate('Visitor', { visitorId })}
        />
      );
    case 'autoOut':
    case 'missingIn':
      return (
        <ListRow
          leading={<IconCircle icon="time-outline" tone="warning" />}
          title={kind === 'autoOut' ? 'Punched out automatically' : 'A punch in is missing'}
          subtitle={joinDetails(dateText, 'Request a correction')}
          onPress={() => navigation.navigate('CorrectionForm', { date, inTime, outTime })}
        />
      );
    case 'cardExpiring':
      return (
        <ListRow
          leading={<IconCircle icon="id-card-outline" tone="warning" />}
          title="Your card expires soon"
          subtitle={joinDetails(dateText, 'Ask your admin for a new one')}
          onPress={() => navigation.navigate('MyCard')}
        />
      );
  }
}
