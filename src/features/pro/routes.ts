import { pageRoute } from '@/hooks/routing';

export const proRoutes = { Paywall: pageRoute('pro') };
