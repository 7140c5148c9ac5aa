import { previewServices } from '@dev/services/previewServices';

/** Calls one of the `/dev` routes, which only the server's dev entry has. */
export async function callDevApi<Reply>(
  method: 'GET' | 'POST' | 'PUT',
  path: string,
  body?: object,
): Promise<Reply> {
  const response = await fetch(`${previewServices.network.apiUrl}/dev${path}`, {
    method,
    headers: body && { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} /dev${path} returned status=${response.status}.`);
  return (await response.json()) as Reply;
}
