export const everydayRoutes = {};
