export const franchise = {} as const;
