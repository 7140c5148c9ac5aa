import { createHtmlResponse, createJsonResponse, createProblemResponse } from '@test/api/responses';
import { createMemoryStorage } from '@test/createMemoryStorage';

import type { KeyValueStorage, Network } from '@/services/services';

const NETWORK_FAULT_PERCENT = 30;
/** Drawn before and after each request and each change to the storage. */
const KILL_PERCENT = 1;

const networkFaults = {
  droppedRequest: () => Promise.reject(new Error('fetch failed')),
  async droppedReply(sendToServer: () => Promise<Response>): Promise<Response> {
    await (await sendToServer()).text();
    throw new Error('fetch failed');
  },
  async truncatedReply(sendToServer: () => Promise<Response>) {
    const response = await sendToServer();
    const headers = { 'Content-Type': 'application/json' };
    return new Response((await response.text()).slice(0, -1), { headers });
  },
  serverError: async () => createProblemResponse('internalError'),
  proxyError: async () => createHtmlResponse(502),
  captivePortalHtml: async () => createHtmlResponse(200),
  captivePortalJson: async () => createJsonResponse({ login: 'required' }),
};

export const faultNames = [
  ...Object.keys(networkFaults),
  ...['fetch', 'setItem', 'removeItem'].flatMap((call) => [
    `killBefore:${call}`,
    `killAfter:${call}`,
  ]),
];

/** Returns a device with request failures and process kills driven by `getRandomPercent` (0–99). */
export function createFaultyDevice(network: Network, getRandomPercent: () => number) {
  const disk = createMemoryStorage();
  const device = {
    hasFaults: true,
    isOnline: true,
    injectedFaults: new Set<string>(),
    startProcess,
  };

  function fetchWithFaults(request: Request): Promise<Response> {
    if (!device.hasFaults) return network.fetch(request);
    if (!device.isOnline) return networkFaults.droppedRequest();
    const percent = getRandomPercent();
    if (percent >= NETWORK_FAULT_PERCENT) return network.fetch(request);
    const faults = Object.entries(networkFaults);
    const [name, injectFault] = faults[percent % faults.length];
    device.injectedFaults.add(name);
    return injectFault(() => network.fetch(request));
  }

  /** Returns the services of one run of the app. Once it is killed, none of them has any effect. */
  function startProcess() {
    let isKilled = false;

    function checkKill(faultName: string): void {
      if (!isKilled && device.hasFaults && getRandomPercent() < KILL_PERCENT) {
        isKilled = true;
        device.injectedFaults.add(faultName);
      }
      if (isKilled) throw new Error('The process is killed.');
    }

    async function runStep<Result>(call: string, step: () => Promise<Result>): Promise<Result> {
      checkKill(`killBefore:${call}`);
      const result = await step();
      checkKill(`killAfter:${call}`);
      return result;
    }

    const storage: KeyValueStorage = {
      ...disk,
      setItem: (key, value) => runStep('setItem', () => disk.setItem(key, value)),
      removeItem: (key) => runStep('removeItem', () => disk.removeItem(key)),
    };
    const fetch = (request: Request) => runStep('fetch', () => fetchWithFaults(request));
    return { services: { storage, network: { ...network, fetch } }, isKilled: () => isKilled };
  }

  return device;
}
