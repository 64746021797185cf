export const revisionRoutes = { TestWeek: (): null => null };
