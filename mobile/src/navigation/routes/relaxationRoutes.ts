export const relaxationRoutes = {};
