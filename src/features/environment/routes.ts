export const environmentRoutes = {};
