export const directionIcons = { in: 'log-in-outline', out: 'log-out-outline' } as const;
