export const transit = {} as const;
