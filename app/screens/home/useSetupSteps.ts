import type { OrganizationSummary } from '../../api/generated';
import { usePreference } from '../../context/AccountContext';
import { useAppNavigation, type AppNavigation } from '../../hooks/navigation';
import { formatCount } from '../../utils/format';

export interface SetupStep {
  title: string;
  hint: string;
  /** What the step has produced. Undefined until the step is done. */
  result: string | undefined;
  /** Omitted while an earlier step blocks this one. */
  onPress?: () => void;
}

/** Returns the steps of the set-up guide, or null when the guide is not to be shown. */
export function useSetupSteps(summary: OrganizationSummary | undefined): SetupStep[] | null {
  const navigation = useAppNavigation();
  const [isHidden] = usePreference('isSetupGuideHidden');
  if (isHidden || !summary) return null;
  const steps = listSetupSteps(summary, navigation);
  return steps.every((step) => step.result) ? null : steps;
}

function listSetupSteps(
  { siteCount, gateCount, userCount, cardCount, leaveTypeCount }: OrganizationSummary,
  navigation: AppNavigation,
): SetupStep[] {
  const invitedCount = userCount - 1;
  return [
    {
      title: 'Add a site',
      hint: 'The place where people work',
      result: siteCount > 0 ? formatCount(siteCount, 'site') : undefined,
      onPress: () => navigation.navigate(siteCount > 0 ? 'Sites' : 'SiteForm'),
    },
    {
      title: 'Add a gate',
      hint: 'Print its QR poster or pair a tag',
      result: gateCount > 0 ? formatCount(gateCount, 'gate') : undefined,
      onPress: siteCount > 0 ? () => navigation.navigate('GateForm') : undefined,
    },
    {
      title: 'Invite your team',
      hint: 'One by one, or paste a list',
      result:
        invitedCount > 0 ? `${formatCount(invitedCount, 'person', 'people')} invited` : undefined,
      onPress: () => navigation.navigate('PersonForm'),
    },
    {
      title: 'Issue cards',
      hint: 'For everyone at once',
      result: cardCount > 0 ? formatCount(cardCount, 'active card') : undefined,
      onPress: () => navigation.navigate('IssueCard', { recipients: 'everyone' }),
    },
    {
      title: 'Set up leave',
      hint: 'Add the usual leave types in one tap',
      result: leaveTypeCount > 0 ? formatCount(leaveTypeCount, 'leave type') : undefined,
      onPress: () => navigation.navigate('LeaveSettings'),
    },
  ];
}
