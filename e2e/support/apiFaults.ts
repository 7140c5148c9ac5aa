import type { Phone } from './Phone';

/** Leaves requests that match `urlPattern` unanswered, until the app's timeout ends them. */
export async function stallRequests(phone: Phone, urlPattern: string) {
  await phone.page.route(urlPattern, () => {});
}

/** Answers requests that match `urlPattern` with one of the API's errors. */
export async function failRequests(
  phone: Phone,
  urlPattern: string,
  problem = { status: 500, code: 'internalError' },
) {
  await phone.page.route(urlPattern, (route) =>
    route.fulfill({
      status: problem.status,
      contentType: 'application/problem+json',
      json: problem,
    }),
  );
}

/** Makes each session that the app sends from now on a failed one. */
export async function refuseSessions(phone: Phone) {
  await failRequests(phone, '**/v1/sessions', { status: 400, code: 'validationFailed' });
}
