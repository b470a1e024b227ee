import { Badge, Heading, Table } from '../../../admin/parts';
import type { Campaign } from '../../campaigns';
import { campaignPath, CAMPAIGNS_PATH } from '../paths';
import { formatCount } from '../wording';
import { Goal, scheduleOf, standingOf } from './standing';

export function CampaignList({
  all,
  isArchive,
  now,
}: {
  all: Campaign[];
  isArchive: boolean;
  now: number;
}) {
  const listed = all.filter(({ state }) => (state === 'archived') === isArchive).reverse();
  return (
    <>
      <Heading title={isArchive ? 'Archived campaigns' : 'Campaigns'}>
        <a class="button quiet" href={isArchive ? CAMPAIGNS_PATH : `${CAMPAIGNS_PATH}?archived`}>
          {isArchive ? 'Current' : 'Archived'}
        </a>
        <a class="button" href={campaignPath('new')}>
          New campaign
        </a>
      </Heading>
      {listed.length === 0 ? (
        <p class="card muted">
          {isArchive
            ? 'Campaigns that you archive are kept here.'
            : 'No campaigns. Readers see a placeholder until you start one.'}
        </p>
      ) : (
        <Table
          label="Campaigns"
          columns={['Campaign', 'Status', 'Dates (UTC)', 'Goal']}
          figures={['Priority', 'Weight', 'Views']}
        >
          {listed.map((campaign) => {
            const { tone, label } = standingOf(campaign, all, now);
            return (
              <tr>
                <td>
                  <a href={campaignPath(campaign.id)}>
                    <bdi>{campaign.name}</bdi>
                  </a>
                  <small>
                    <bdi>{campaign.sponsor}</bdi>
                  </small>
                </td>
                <td>
                  <Badge tone={tone}>{label}</Badge>
                </td>
                <td>{scheduleOf(campaign)}</td>
                <td>
                  <Goal campaign={campaign} />
                </td>
                {[campaign.priority, campaign.weight, campaign.views].map((figure) => (
                  <td class="figure">{formatCount(figure)}</td>
                ))}
              </tr>
            );
          })}
        </Table>
      )}
    </>
  );
}
