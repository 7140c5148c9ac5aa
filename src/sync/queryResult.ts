import { hasErrorCode } from '@/api/ApiError';

/** The part of a `useQuery` result that screens need. */
export interface QueryResult<Data> {
  /** Stays defined when a refetch fails. */
  data: Data | undefined;
  error: Error | null;
  /** Always resolves, also offline. */
  refetch: () => Promise<unknown>;
}

/** Hides cached data that the server no longer shows, such as a former teammate's. */
export function getVisibleData<Data>(data: Data, error: Error | null): Data | undefined {
  return hasErrorCode(error, 'notFound') ? undefined : data;
}
