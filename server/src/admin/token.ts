import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { newToken } from '../accounts/tokens';
import type { Settings } from '../settings';

export const adminTokenFile = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'admin-token');

export function readAdminToken(settings: Settings): string {
  if (settings.ADMIN_TOKEN) return settings.ADMIN_TOKEN;
  const file = adminTokenFile(settings);
  const stored = existsSync(file) ? readFileSync(file, 'utf8').trim() : '';
  if (stored) return stored;
  const token = newToken();
  writeFileSync(file, `${token}\n`, { mode: 0o600 });
  return token;
}
