export const passportRoutes = {};
