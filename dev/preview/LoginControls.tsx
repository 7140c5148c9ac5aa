import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { previewServices } from '@dev/services/previewServices';

import type { Credentials } from '@/services/services';

import { callDevApi } from './devApi';

const CODE_POLL_INTERVAL_MS = 1500;

interface TestLogin {
  email: string;
  description: string;
}

interface LatestCode {
  email: string;
  code: string;
}

async function signInAs(email: string): Promise<void> {
  const timezone = previewServices.clock.getTimeZone();
  const credentials = await callDevApi<Credentials>('POST', '/tokens', { email, timezone });
  await previewServices.tokenStorage.save(credentials);
  location.assign('/');
}

export function LoginControls(): ReactNode {
  const logins = useQuery({
    queryKey: ['logins'],
    queryFn: () => callDevApi<{ items: TestLogin[] }>('GET', '/logins'),
  });
  const { data: latestCode } = useQuery({
    queryKey: ['latestCode'],
    queryFn: () => callDevApi<LatestCode | null>('GET', '/codes/latest'),
    refetchInterval: CODE_POLL_INTERVAL_MS,
  });
  return (
    <>
      {logins.isError && <p>The dev API at {previewServices.network.apiUrl} does not answer.</p>}
      {logins.data?.items.map(({ email, description }) => (
        <button key={email} title={email} onClick={() => void signInAs(email)}>
          {description}
        </button>
      ))}
      <p>
        Last e-mailed code:{' '}
        <strong>{latestCode ? `${latestCode.code} (${latestCode.email})` : 'none yet'}</strong>
      </p>
    </>
  );
}
