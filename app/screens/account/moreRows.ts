import type { OrganizationSummary } from '../../api/generated';
import type { IconName } from '../../components';
import type { AppNavigation } from '../../hooks/navigation';
import type { Tone } from '../../theme';
import type { Permissions } from '../../utils/roles';

interface MoreRow {
  title: string;
  icon: IconName;
  tone?: Tone;
  /** The row is shown to everyone when this is omitted. */
  permission?: keyof Permissions;
  /** The count at the end of an admin's row. */
  formatValue?: (summary: OrganizationSummary) => string;
  onPress: (navigation: AppNavigation) => void;
}

interface MoreSection {
  title?: string;
  rows: MoreRow[];
}

const personalRows: MoreRow[] = [
  {
    title: 'My card',
    icon: 'id-card-outline',
    tone: 'info',
    onPress: (navigation) => navigation.navigate('MyCard'),
  },
  {
    title: 'Attendance',
    icon: 'calendar-outline',
    tone: 'success',
    onPress: (navigation) => navigation.navigate('Attendance'),
  },
  {
    title: 'Leave',
    icon: 'sunny-outline',
    tone: 'accent',
    onPress: (navigation) => navigation.navigate('Leave'),
  },
  {
    title: 'Visitors',
    icon: 'people-outline',
    tone: 'warning',
    permission: 'canApprove',
    onPress: (navigation) => navigation.navigate('VisitorList'),
  },
  {
    title: 'Activity',
    icon: 'pulse-outline',
    tone: 'info',
    onPress: (navigation) => navigation.navigate('Activity'),
  },
];

const workplaceRows: MoreRow[] = [
  {
    title: 'Scanner',
    icon: 'scan-outline',
    tone: 'info',
    permission: 'canGuard',
    onPress: (navigation) => navigation.navigate('Scanner'),
  },
  {
    title: 'Team',
    icon: 'people-circle-outline',
    permission: 'canApprove',
    onPress: (navigation) => navigation.navigate('Team'),
  },
  {
    title: 'Timesheets',
    icon: 'download-outline',
    permission: 'canApprove',
    onPress: (navigation) => navigation.navigate('Timesheets'),
  },
  {
    title: 'Vehicles',
    icon: 'car-outline',
    permission: 'canReadVehicles',
    onPress: (navigation) => navigation.navigate('Vehicles'),
  },
];

const adminRows: MoreRow[] = [
  {
    title: 'People',
    formatValue: ({ userCount }) => String(userCount),
    icon: 'person-outline',
    onPress: (navigation) => navigation.navigate('People'),
  },
  {
    title: 'Invite from a list',
    icon: 'clipboard-outline',
    onPress: (navigation) => navigation.navigate('PeopleImport'),
  },
  {
    title: 'Cards',
    formatValue: ({ cardCount }) => `${cardCount} active`,
    icon: 'card-outline',
    onPress: (navigation) => navigation.navigate('Cards'),
  },
  {
    title: 'Sites and gates',
    formatValue: ({ siteCount }) => String(siteCount),
    icon: 'business-outline',
    onPress: (navigation) => navigation.navigate('Sites'),
  },
  {
    title: 'Leave settings',
    icon: 'sunny-outline',
    onPress: (navigation) => navigation.navigate('LeaveSettings'),
  },
  {
    title: 'Policy',
    icon: 'options-outline',
    onPress: (navigation) => navigation.navigate('Policy'),
  },
  {
    title: 'Audit log',
    icon: 'document-text-outline',
    onPress: (navigation) => navigation.navigate('AuditLog'),
  },
];

const settingsRows: MoreRow[] = [
  {
    title: 'Saved punches',
    icon: 'cloud-upload-outline',
    onPress: (navigation) => navigation.navigate('PunchQueue'),
  },
  {
    title: 'Reminders',
    icon: 'alarm-outline',
    onPress: (navigation) => navigation.navigate('Reminders'),
  },
  {
    title: 'Appearance',
    icon: 'contrast-outline',
    onPress: (navigation) => navigation.navigate('Appearance'),
  },
];

export function getMoreSections(permissions: Permissions): MoreSection[] {
  const sections: MoreSection[] = [
    { rows: personalRows },
    { title: 'Workplace', rows: workplaceRows },
    { title: 'Admin', rows: permissions.isAdmin ? adminRows : [] },
    { title: 'This phone', rows: settingsRows },
  ];

  return sections
    .map(({ title, rows }) => ({
      title,
      rows: rows.filter(({ permission }) => !permission || permissions[permission]),
    }))
    .filter(({ rows }) => rows.length > 0);
}
