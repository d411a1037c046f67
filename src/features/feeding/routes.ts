export const feedingRoutes = {};
