export const breedingRoutes = {};
