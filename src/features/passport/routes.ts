import { pageRoute } from '@/hooks/routing';

export const passportRoutes = { Passport: pageRoute<{ animalId: string }>('animals/:animalId/passport') };
