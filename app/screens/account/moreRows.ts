import type { IconName } from '../../components';
import type { AppNavigation } from '../../hooks/navigation';
import type { Tone } from '../../theme';
import type { Permissions } from '../../utils/roles';

export interface MoreRow {
  title: string;
  icon: IconName;
  tone?: Tone;
  /** The row is shown to everyone when this is omitted. */
  permission?: keyof Permissions;
  onPress: (navigation: AppNavigation) => void;
}

interface MoreSection {
  title?: string;
  rows: MoreRow[];
}

const personalRows: MoreRow[] = [];

const workplaceRows: MoreRow[] = [];

const adminRows: MoreRow[] = [];

const settingsRows: MoreRow[] = [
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
