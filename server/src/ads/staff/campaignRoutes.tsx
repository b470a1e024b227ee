import { eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../http/errors';
import { loadCampaigns } from '../campaigns';
import { activeAds, whyNotShowing } from '../status';
import { adCampaigns } from '../tables';
import { findCampaign, type Desk } from './desk';
import { readForm, toForm, valuesSchema } from './form';
import { CampaignEditor } from './pages/CampaignEditor';
import { CampaignList } from './pages/CampaignList';
import { CampaignPage } from './pages/CampaignPage';
import { campaignPath, CAMPAIGNS_PATH } from './paths';
import { campaignFormSchema } from './schemas';
import { LANGUAGE_NAMES } from './wording';

const MOST_CAMPAIGNS = 1000;
const DEFAULTS = { priority: 1, weight: 1, dailyCap: 10 };

const params = z.object({ id: z.uuid() });
const stateSchema = z.object({ state: z.enum(['active', 'paused', 'archived']) });

export function addCampaignRoutes({ staff, sendPage, refresh, db, clock }: Desk) {
  const querystring = z.object({ archived: z.string().optional() });
  staff.get(CAMPAIGNS_PATH, { schema: { querystring } }, async ({ query }, reply) => {
    const list = { all: await loadCampaigns(db), isArchive: 'archived' in query };
    return sendPage(reply, 'Campaigns', <CampaignList {...list} now={clock.now()} />);
  });

  // The form carries the new id, so sending it twice makes one campaign.
  staff.get(campaignPath('new'), (_request, reply) => {
    const editor = <CampaignEditor id={crypto.randomUUID()} form={toForm(DEFAULTS)} isNew />;
    return sendPage(reply, 'New campaign', editor);
  });

  staff.get(campaignPath(':id'), { schema: { params } }, async (request, reply) => {
    const found = await findCampaign(db, request.params.id);
    return sendPage(reply, found.campaign.name, <CampaignPage {...found} now={clock.now()} />);
  });

  staff.get(`${campaignPath(':id')}/edit`, { schema: { params } }, async (request, reply) => {
    const { campaign } = await findCampaign(db, request.params.id);
    const editor = <CampaignEditor id={campaign.id} form={toForm(campaign)} isNew={false} />;
    return sendPage(reply, 'Edit campaign', editor);
  });

  staff.post(
    campaignPath(':id'),
    { schema: { params, body: valuesSchema } },
    async ({ params: { id }, body }, reply) => {
      const { data, form } = readForm(campaignFormSchema, body);
      const isNew = (await db.$count(adCampaigns, eq(adCampaigns.id, id))) === 0;
      if (!data) {
        const editor = <CampaignEditor id={id} form={form} isNew={isNew} />;
        return sendPage(reply.code(400), 'Not saved', editor);
      }
      const count = await db.$count(adCampaigns, ne(adCampaigns.state, 'archived'));
      if (isNew && count >= MOST_CAMPAIGNS)
        throw new ApiError(409, 'too-many', `There are ${MOST_CAMPAIGNS} campaigns. Archive one.`);
      await db
        .insert(adCampaigns)
        .values({ id, ...data })
        .onConflictDoUpdate({ target: adCampaigns.id, set: data });
      await refresh();
      return reply.redirect(campaignPath(id), 303);
    },
  );

  staff.post(
    `${campaignPath(':id')}/state`,
    { schema: { params, body: stateSchema } },
    async ({ params: { id }, body: { state } }, reply) => {
      const found = await findCampaign(db, id);
      const now = clock.now();
      if (state === 'active' && whyNotShowing(found.campaign, now).includes('no-risk-warning')) {
        const bare = activeAds(found.campaign).filter(({ riskWarning }) => !riskWarning);
        const languages = [...new Set(bare.map(({ language }) => LANGUAGE_NAMES[language]))];
        const refusal = `Not started. Add a risk warning in ${languages.join(', ')} first.`;
        const page = <CampaignPage {...found} now={now} refusal={refusal} />;
        return sendPage(reply.code(409), 'Not started', page);
      }
      await db.update(adCampaigns).set({ state }).where(eq(adCampaigns.id, id));
      await refresh();
      return reply.redirect(campaignPath(id), 303);
    },
  );
}
