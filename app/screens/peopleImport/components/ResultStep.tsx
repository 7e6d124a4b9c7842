import type { ReactElement } from 'react';

import type { UserImportReport } from '../../../api/generated';
import { Banner, Button } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { formatCount } from '../../../utils/format';
import { ImportReport } from './ImportReport';

export function ResultStep({ report }: { report: UserImportReport }): ReactElement {
  const navigation = useAppNavigation();
  // The preview had new rows, so none remain only when an earlier attempt has stored them.
  const title =
    report.newCount === 0
      ? 'These people are already added'
      : `${formatCount(report.newCount, 'person', 'people')} added`;
  return (
    <ImportReport
      title="Import finished"
      report={report}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <Banner tone="success" title={title} message="Their invitations are on the way by email." />
      {report.faultyCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(report.faultyCount, 'row')} skipped`}
          message="Fix the list and paste it again. Nobody is added twice."
        />
      )}
    </ImportReport>
  );
}
