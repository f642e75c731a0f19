export const reviewLog = {} as const;
