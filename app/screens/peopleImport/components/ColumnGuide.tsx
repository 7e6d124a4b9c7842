import type { ReactElement } from 'react';

import { IconCircle, ListCard, ListRow, SectionHeader, StatusPill } from '../../../components';

export function ColumnGuide(): ReactElement {
  return (
    <>
      <SectionHeader title="Columns, in any order" />
      <ListCard>
        <ListRow
          title="Name, Email"
          subtitle="Or First name and Last name"
          leading={<IconCircle icon="person-outline" tone="info" />}
          trailing={<StatusPill label="Required" tone="info" />}
        />
        <ListRow
          title="Roles"
          subtitle="Employee, supervisor, guard or admin"
          leading={<IconCircle icon="key-outline" />}
        />
        <ListRow
          title="Reporting head"
          subtitle="Their email. They can be in the same list"
          leading={<IconCircle icon="git-network-outline" />}
        />
        <ListRow
          title="Guard sites"
          subtitle="Site names, with commas between"
          leading={<IconCircle icon="business-outline" />}
        />
        <ListRow
          title="A leave type, such as Annual"
          subtitle="The days they have left this year"
          leading={<IconCircle icon="sunny-outline" />}
        />
      </ListCard>
    </>
  );
}
