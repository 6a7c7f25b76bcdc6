export const floorPlan = {} as const;
