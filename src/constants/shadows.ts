// Inline styles, because toggling a shadow class crashes navigation (nativewind/nativewind#1557).
export const SHADOWS = {
  thumb: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.06)' },
  control: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.07)' },
  floating: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.1)' },
  sheet: { boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.08)' },
} as const;
