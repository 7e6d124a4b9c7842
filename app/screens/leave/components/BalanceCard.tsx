import type { ReactElement } from 'react';

import type { LeaveBalanceList } from '../../../api/generated';
import { Button, Card, Row } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { BalanceRow } from './BalanceRow';
import { YearHeading } from './YearHeading';

interface BalanceCardProps {
  balances: LeaveBalanceList;
  /** Undefined for the signed-in user's own balances. */
  userId: string | undefined;
  onChangeYear: (year: number) => void;
}

export function BalanceCard({ balances, userId, onChangeYear }: BalanceCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { year, items } = balances;
  return (
    <>
      <Card>
        <YearHeading
          title={`${userId ? 'Balance' : 'Your balance'} for ${year}`}
          year={year}
          onChangeYear={onChangeYear}
        />
        {items.map((balance) => (
          <BalanceRow key={balance.typeId} balance={balance} />
        ))}
      </Card>
      <Row>
        <Button
          compact
          fill
          variant="outline"
          label="Holidays"
          onPress={() => navigation.navigate('Holidays')}
        />
        <Button
          compact
          fill
          variant="outline"
          label="Adjustments"
          onPress={() => navigation.navigate('LeaveAdjustments', { userId })}
        />
      </Row>
    </>
  );
}
