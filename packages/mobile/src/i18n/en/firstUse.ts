export const firstUse = {} as const;
