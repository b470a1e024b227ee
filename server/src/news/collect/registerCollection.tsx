import { HOUR, SECOND } from '@crypto-news/core/time';
import type { Admin } from '../../admin/registerAdmin';
import type { Market } from '../../market/market';
import type { Services } from '../../services';
import { createCollector } from './collector';
import { withHealth } from './health';
import { removeOldNews } from './retention';
import { readSources } from './sourcesFile';
import { SourcesPage } from './SourcesPage';

const PAUSE = 5 * SECOND;
const SECTION = { title: 'Sources', path: '/admin/sources' };

export function registerCollection(
  services: Services,
  { market, admin }: { market: Market; admin: Admin },
) {
  const { settings, db, jobs } = services;
  const sources = readSources(settings.SOURCES_FILE);

  admin.addSection(SECTION, (staff, sendPage) =>
    staff.get(SECTION.path, async (_request, reply) => {
      const page = (
        <SourcesPage sources={await withHealth(db, sources)} isSample={settings.isSample} />
      );
      return sendPage(reply, SECTION.title, page);
    }),
  );

  if (settings.isSample) return;
  jobs.every('collect-news', PAUSE, createCollector(services, market, sources));
  jobs.every('remove-old-news', HOUR, () => removeOldNews(services, sources));
}
