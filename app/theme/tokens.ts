export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, field: 48, button: 52 } as const;

export const shadows = {
  card: '0 1px 2px rgba(17, 24, 39, 0.05)',
  raised: '0 1px 3px rgba(17, 24, 39, 0.16)',
  floating: '0 4px 16px rgba(17, 24, 39, 0.18)',
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;
