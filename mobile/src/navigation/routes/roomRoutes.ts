export const roomRoutes = {};
