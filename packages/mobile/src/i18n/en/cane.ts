export const cane = {} as const;
