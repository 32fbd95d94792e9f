export const navigate = {} as const;
