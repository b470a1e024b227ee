import type { IncomingHttpHeaders } from 'node:http';

export const bearerToken = ({ authorization }: IncomingHttpHeaders): string | undefined =>
  authorization?.match(/^Bearer +(.+)$/i)?.[1];
