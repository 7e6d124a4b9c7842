import type { ReactElement } from 'react';

import { SectionHeader } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { getWorkedWeek } from '../getWorkedWeek';
import { ActivitySection } from './ActivitySection';
import { AttentionSection } from './AttentionSection';
import { CountTiles } from './CountTiles';
import { GuardSection } from './GuardSection';
import { NotInYetSection } from './NotInYetSection';
import { PresenceCard } from './PresenceCard';
import { QuickActions } from './QuickActions';
import type { SectionProps } from './SectionProps';
import { TrendCard } from './TrendCard';
import { WeekCard } from './WeekCard';

interface DashboardSectionsProps extends SectionProps {
  /** The device time at which `dashboard` was received. */
  receivedAtMs: number;
}

/** Each section appears once, however many of the user's roles grant it. */
export function DashboardSections({
  receivedAtMs,
  ...section
}: DashboardSectionsProps): ReactElement {
  const { canApprove, isGuard, serverClockOffsetMs } = useCurrentUser();
  const { date, personal, presenceTrend } = section.dashboard;
  const week = getWorkedWeek(personal, receivedAtMs + serverClockOffsetMs);

  if (!canApprove && !isGuard) {
    return (
      <>
        <QuickActions personal={personal} weekMinutes={week.totalMinutes} />
        <AttentionSection items={personal.attentionItems} />
        <WeekCard week={week} today={date} />
      </>
    );
  }

  return (
    <>
      {canApprove && <PresenceCard {...section} />}
      <CountTiles {...section} />
      {isGuard && <GuardSection {...section} />}
      <AttentionSection items={personal.attentionItems} />
      <NotInYetSection {...section} />
      <ActivitySection {...section} />
      {presenceTrend && <TrendCard days={presenceTrend} siteId={section.siteId} />}

      <SectionHeader title="For you" />
      <QuickActions personal={personal} weekMinutes={week.totalMinutes} />
      <WeekCard week={week} today={date} />
    </>
  );
}
