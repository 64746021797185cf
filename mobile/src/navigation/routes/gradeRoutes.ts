export const gradeRoutes = {};
