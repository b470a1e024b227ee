import { Badge, Heading } from '../../../admin/parts';
import type { Campaign } from '../../campaigns';
import type { adComplaints } from '../../tables';
import { campaignPath, REPORTED_PATH } from '../paths';
import { capitalized, formatCount } from '../wording';
import { Preview } from './Preview';

interface Props {
  complaints: (typeof adComplaints.$inferSelect)[];
  all: Campaign[];
}

export function ReportedAds({ complaints, all }: Props) {
  const queue = all
    .flatMap((campaign) =>
      campaign.ads.map((ad) => {
        const reasons = complaints.filter(({ adId }) => adId === ad.id);
        return { campaign, ad, reasons, total: reasons.reduce((sum, { count }) => sum + count, 0) };
      }),
    )
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total);
  return (
    <>
      <Heading title="Reported ads" />
      {queue.length === 0 && (
        <p class="card muted">Nothing to review. Ads that readers report appear here.</p>
      )}
      {queue.map(({ campaign, ad, reasons, total }) => (
        <article class="card gallery">
          <Preview sponsor={campaign.sponsor} ad={ad} />
          <form class="stack" method="post" action={`${REPORTED_PATH}/${ad.id}`}>
            <h2>
              <a href={campaignPath(campaign.id)}>
                <bdi>{campaign.name}</bdi>
              </a>
            </h2>
            <p>
              <small>Opens {ad.link}</small>
            </p>
            {reasons.map(({ reason, count, lastDay }) => (
              <p>
                <Badge tone="loss">{`${capitalized(reason)}: ${formatCount(count)}`}</Badge>{' '}
                <small>last on {lastDay}</small>
              </p>
            ))}
            <input type="hidden" name="seen" value={total} />
            <div class="row">
              {ad.state === 'active' && (
                <button name="verdict" value="pause">
                  Pause ad
                </button>
              )}
              <button class="quiet" name="verdict" value="keep">
                Dismiss reports
              </button>
            </div>
          </form>
        </article>
      ))}
    </>
  );
}
