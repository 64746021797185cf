export const gameRoutes = {};
