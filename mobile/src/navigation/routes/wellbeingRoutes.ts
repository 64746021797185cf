export const wellbeingRoutes = {};
