import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { isLoopbackHost } from './http/loopback';
import { StartError } from './startError';

const STAND_INS = ['sign-in', 'billing', 'market'] as const;
export type StandIn = (typeof STAND_INS)[number];

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const list = z.string().transform((items) => items.split(/[\s,]+/).filter(Boolean));
const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(8080),
  PUBLIC_URL: webAddress.optional(),
  TRUST_PROXY: list
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], {
          error: "must be the proxy's addresses or ranges, or loopback",
        }),
      ),
    )
    .optional(),
  STAND_INS: list
    .pipe(z.array(z.enum(STAND_INS, { error: `must be any of ${STAND_INS.join(',')}` })))
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  MARKET_URL: webAddress.optional(),
  MARKET_CONFIG: z.string().optional(),
  MARKET_KEY: z.string().optional(),
  MARKET_RATES_URL: webAddress.optional(),
  MARKET_RATES_KEY: z.string().optional(),
  MARKET_POLL_SECONDS: wholeNumber(1, 86_400).optional(),
  SOURCES_FILE: z.string().optional(),
  ADMIN_TOKEN: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Environment = Record<string, string | undefined>;

export interface Settings extends z.infer<typeof environmentSchema> {
  /** `--sample`: sample news, and nothing outside is contacted. */
  isSample: boolean;
  /** Listening on loopback with no public address: a developer's own machine. */
  isLocal: boolean;
}

/** The process's environment over `.env`. */
export function readEnvironment(): Environment {
  const file = existsSync('.env') ? new TextDecoder().decode(readFileSync('.env')) : '';
  return { ...parseEnv(file), ...process.env };
}

export function parseSettings(environment: Environment, { isSample = false } = {}): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new StartError(faults.join('\n'));
  }
  const { HOST, PUBLIC_URL, MARKET_URL, MARKET_CONFIG } = parsed.data;
  const settings = { ...parsed.data, isSample, isLocal: isLoopbackHost(HOST) && !PUBLIC_URL };
  if (!MARKET_URL && !MARKET_CONFIG && !isStandInOn(settings, 'market')) {
    throw new StartError(
      'Other people can reach this server, and it has no market provider, so its prices would be ' +
        'invented. Set MARKET_URL or MARKET_CONFIG, or add "market" to STAND_INS.',
    );
  }
  return settings;
}

export const isStandInOn = ({ isLocal, STAND_INS }: Settings, name: StandIn): boolean =>
  isLocal || STAND_INS?.includes(name) === true;
