export const roleLabels = {
  admin: 'Admin',
  supervisor: 'Supervisor',
  guard: 'Guard',
  employee: 'Employee',
};

type Role = keyof typeof roleLabels;

export interface Permissions {
  isAdmin: boolean;
  /** Has the guard role itself, which an admin need not have. */
  isGuard: boolean;
  /** Decides requests and manages a team's attendance. */
  canApprove: boolean;
  /** Scans cards and passes, and logs vehicles. */
  canGuard: boolean;
  canReadVehicles: boolean;
}

/** Decides only what the app offers. The server checks the roles on every call. */
export function getPermissions(roles: readonly Role[]): Permissions {
  const isAdmin = roles.includes('admin');
  const isGuard = roles.includes('guard');
  return {
    isAdmin,
    isGuard,
    canApprove: isAdmin || roles.includes('supervisor'),
    canGuard: isAdmin || isGuard,
    canReadVehicles: roles.some((role) => role !== 'employee'),
  };
}

/** "Admin, Guard". Everyone is an employee, so that role is named only when it is the only one. */
export function formatRoles(roles: readonly Role[]): string {
  const labels = roles.filter((role) => role !== 'employee').map((role) => roleLabels[role]);
  return labels.join(', ') || roleLabels.employee;
}
