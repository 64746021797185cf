import { ApiError } from '../domain/apiError.js';
import type { HealthResponse } from '../validations/health.schemas.js';
import type { ServiceContext } from './context.js';

export async function checkHealth({
  repositories,
  logger,
}: ServiceContext): Promise<HealthResponse> {
  try {
    await repositories.checkConnection();
    return { status: 'ok' };
  } catch (error) {
    logger.warn({ error }, 'Database health check failed');
    throw new ApiError('service_unavailable', 'The database is unreachable');
  }
}
