export const ideaDetail = {} as const;
