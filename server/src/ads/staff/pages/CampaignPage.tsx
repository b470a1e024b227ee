import { Badge, Heading, Notice } from '../../../admin/parts';
import type { Campaign } from '../../campaigns';
import type { AdRow } from '../../tables';
import { adPath, campaignPath, REPORT_PATH } from '../paths';
import { capitalized, categoryName, formatCount, LANGUAGE_NAMES } from '../wording';
import { Preview } from './Preview';
import { Goal, scheduleOf, standingOf } from './standing';

const MOVES: Record<Campaign['state'], Record<string, Campaign['state']>> = {
  draft: { Start: 'active', Archive: 'archived' },
  active: { Pause: 'paused', Archive: 'archived' },
  paused: { Resume: 'active', Archive: 'archived' },
  archived: { Restore: 'paused' },
};

const Moves = ({ path, state, noun }: { path: string; state: Campaign['state']; noun: string }) => (
  <form class="row" method="post" action={`${path}/state`}>
    {Object.entries(MOVES[state]).map(([verb, next]) => (
      <button
        name="state"
        value={next}
        class={next === 'active' ? undefined : 'quiet'}
        aria-label={`${verb} ${noun}`}
      >
        {verb}
      </button>
    ))}
  </form>
);

const AdEntry = ({ campaign, ad }: { campaign: Campaign; ad: AdRow }) => (
  <article class="stack tight">
    <div class="row">
      <h3>{LANGUAGE_NAMES[ad.language]}</h3>
      {ad.state !== 'active' && <Badge tone="warning">{capitalized(ad.state)}</Badge>}
      {campaign.isFinancial && !ad.riskWarning && <Badge tone="loss">No risk warning</Badge>}
    </div>
    <Preview sponsor={campaign.sponsor} ad={ad} />
    <p>
      <small>Opens {ad.link}</small>
    </p>
    <div class="row">
      <a class="button quiet" href={adPath(campaign.id, ad.id)} aria-label="Edit ad">
        Edit
      </a>
      <Moves path={adPath(campaign.id, ad.id)} state={ad.state} noun="ad" />
    </div>
  </article>
);

interface Props {
  campaign: Campaign;
  all: Campaign[];
  now: number;
  refusal?: string;
}

export function CampaignPage({ campaign, all, now, refusal }: Props) {
  const { id, state, dailyCap, totalCap } = campaign;
  const { tone, reasons } = standingOf(campaign, all, now);
  const facts = {
    Sponsor: <bdi>{campaign.sponsor}</bdi>,
    'Dates (UTC)': scheduleOf(campaign),
    Feeds: campaign.categoryIds.map(categoryName).join(', ') || 'All',
    'Financial promotion': campaign.isFinancial ? 'Yes' : 'No',
    'Priority and weight': `${campaign.priority} and ${campaign.weight}`,
    'Views per phone': `${dailyCap ?? 'No cap'} a day, ${totalCap ?? 'no cap'} in all`,
    Views: formatCount(campaign.views),
    Goal: <Goal campaign={campaign} />,
  };
  return (
    <>
      <Heading title={campaign.name}>
        <a class="button quiet" href={`${REPORT_PATH}?campaignId=${id}`}>
          See report
        </a>
        <a class="button quiet" href={`${campaignPath(id)}/edit`} aria-label="Edit campaign">
          Edit
        </a>
        <Moves path={campaignPath(id)} state={state} noun="campaign" />
      </Heading>
      {refusal && <Notice tone="loss">{refusal}</Notice>}
      <Notice tone={tone}>
        <strong>{reasons.length === 0 ? 'Showing to readers.' : 'Not showing:'}</strong>
        <ul>
          {reasons.map((reason) => (
            <li>{reason}</li>
          ))}
        </ul>
      </Notice>
      <dl class="card columns">
        {Object.entries(facts).map(([term, fact]) => (
          <div>
            <dt>
              <small>{term}</small>
            </dt>
            <dd>{fact}</dd>
          </div>
        ))}
      </dl>
      <div class="heading">
        <h2>Ads</h2>
        <a class="button" href={adPath(id, 'new')}>
          New ad
        </a>
      </div>
      {campaign.ads.length === 0 && (
        <p class="card muted">Add an ad for each language that it should show in.</p>
      )}
      <div class="gallery">
        {campaign.ads.map((ad) => (
          <AdEntry campaign={campaign} ad={ad} />
        ))}
      </div>
    </>
  );
}
