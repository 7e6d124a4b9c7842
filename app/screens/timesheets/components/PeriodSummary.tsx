import type { ReactElement } from 'react';

import type { TimesheetSummary } from '../../../api/generated';
import { Banner, Card, Column, Divider, Row, Text, TextLink } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { formatCount } from '../../../utils/format';
import { formatPeriod, type Period } from '../period';

function Figure({ value, label }: { value: number | undefined; label: string }): ReactElement {
  return (
    <Column accessible gap="none">
      <Text variant="title">
        {value?.toLocaleString('en-US', { maximumFractionDigits: 1 }) ?? '–'}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

interface PeriodSummaryProps {
  period: Period;
  /** Undefined while it loads. */
  summary: TimesheetSummary | undefined;
  /** False leaves the space to the list's error or empty state. */
  showsTotals: boolean;
  onChangePeriod: () => void;
}

export function PeriodSummary({
  period,
  summary,
  showsTotals,
  onChangePeriod,
}: PeriodSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const pendingDays = summary?.pendingDays ?? 0;
  return (
    <>
      <Card>
        <Row>
          <Column fill>
            <Text role="heading" variant="heading">
              {formatPeriod(period)}
            </Text>
          </Column>
          <TextLink small label="Change" aria-label="Change dates" onPress={onChangePeriod} />
        </Row>
        {showsTotals && (
          <>
            <Divider />
            <Row wrap gap="xxl">
              <Figure label="Hours worked" value={summary && summary.workedMinutes / 60} />
              <Figure label="People" value={summary?.userCount} />
            </Row>
          </>
        )}
      </Card>
      {showsTotals && summary?.pendingDays === 0 && (
        <Banner tone="success" message="No days await a decision." />
      )}
      {pendingDays > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(pendingDays, 'day still awaits', 'days still await')} a decision, so totals may change.`}
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('Tabs', { screen: 'Approvals' }, { pop: true }),
          }}
        />
      )}
    </>
  );
}
