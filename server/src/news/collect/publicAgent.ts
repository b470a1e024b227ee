import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { Agent, buildConnector } from 'undici';
import { isPrivateHost } from './addresses';
import { SourceError } from './sourceError';

const refusal = (host: string) => new SourceError(`Leads to a private network (${host})`);

// The addresses checked are the ones connected to, so a name can't change its answer in between.
const publicLookup: LookupFunction = (hostname, options, done) =>
  lookup(hostname, options, (error, found, family) => {
    if (error) return done(error, '');
    const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
    done(addresses.some(isPrivateHost) ? refusal(hostname) : null, found, family);
  });

/** Connects to public addresses only. */
export function createPublicAgent() {
  const connect = buildConnector({ lookup: publicLookup });
  return new Agent({
    connect(options, done) {
      const { hostname } = options;
      // An IP address is never looked up.
      if (isIP(hostname) && isPrivateHost(hostname)) done(refusal(hostname), null);
      else connect(options, done);
    },
  });
}
