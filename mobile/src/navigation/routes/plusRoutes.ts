import { Paywall } from '../../features/plus/Paywall';

export const plusRoutes = { Paywall };
