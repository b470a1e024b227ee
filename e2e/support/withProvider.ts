import { startProvider, type Provider } from '../../server/src/testing/provider';
import { startServerProcess } from '../../server/src/testing/serverProcess';
import { test as base } from './onboarded';

/** Each test gets an empty server of its own, on a provider whose figures the test sets. */
export const test = base.extend<{ provider: Provider }>({
  async provider({}, provide) {
    const provider = await startProvider();
    await provide(provider);
    await provider.close();
  },
  async baseURL({ provider }, provide) {
    const server = await startServerProcess({ MARKET_URL: provider.url, MARKET_POLL_SECONDS: '1' });
    await provide(server.url);
    await server.close();
  },
});
