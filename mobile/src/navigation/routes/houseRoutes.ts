export const houseRoutes = {};
