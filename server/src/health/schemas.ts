import { z } from 'zod';

import type { Operations } from '../http/operation';

export const healthOperations = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the server reaches its database',
    isPublic: true,
    statuses: [200],
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
  },
} as const satisfies Operations;
