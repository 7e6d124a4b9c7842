import type { OrganizationSummary } from '../../api/generated';
import { usePreference } from '../../context/AccountContext';
import { formatCount } from '../../utils/format';

export interface SetupStep {
  title: string;
  subtitle: string;
  isDone: boolean;
  /** Omitted while an earlier step blocks this one. */
  routeName?: 'SiteForm' | 'Sites' | 'GateForm' | 'PersonForm' | 'People' | 'IssueCard' | 'Cards';
}

/** Returns the steps of the set-up guide, or null when the guide is not to be shown. */
export function useSetupSteps(summary: OrganizationSummary | undefined): SetupStep[] | null {
  const [isHidden] = usePreference('isSetupGuideHidden');
  if (isHidden || !summary) return null;
  const steps = listSetupSteps(summary);
  return steps.every((step) => step.isDone) ? null : steps;
}

function listSetupSteps({
  siteCount,
  gateCount,
  userCount,
  cardCount,
}: OrganizationSummary): SetupStep[] {
  const invitedCount = userCount - 1;
  const steps = [
    {
      title: 'Add a site',
      isDone: siteCount > 0,
      pending: { subtitle: 'The place where people work', routeName: 'SiteForm' },
      done: { subtitle: formatCount(siteCount, 'site'), routeName: 'Sites' },
    },
    {
      title: 'Add a gate',
      isDone: gateCount > 0,
      pending: {
        subtitle: 'Print its QR poster or pair a tag',
        routeName: siteCount > 0 ? 'GateForm' : undefined,
      },
      done: { subtitle: formatCount(gateCount, 'gate'), routeName: 'Sites' },
    },
    {
      title: 'Invite your team',
      isDone: invitedCount > 0,
      pending: { subtitle: 'One by one, or paste a list', routeName: 'PersonForm' },
      done: {
        subtitle: `${formatCount(invitedCount, 'person', 'people')} invited`,
        routeName: 'People',
      },
    },
    {
      title: 'Issue cards',
      isDone: cardCount > 0,
      pending: { subtitle: 'For everyone at once', routeName: 'IssueCard' },
      done: { subtitle: formatCount(cardCount, 'active card'), routeName: 'Cards' },
    },
  ] as const;
  return steps.map(({ title, isDone, pending, done }) => ({
    title,
    isDone,
    ...(isDone ? done : pending),
  }));
}
