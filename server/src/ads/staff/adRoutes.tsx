import multipart from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError, notFound } from '../../http/errors';
import { ads } from '../tables';
import { readAdUpload, UPLOAD_OPTIONS } from './adUpload';
import { findCampaign, type Desk } from './desk';
import { readForm, toForm } from './form';
import { AdEditor } from './pages/AdEditor';
import { CampaignPage } from './pages/CampaignPage';
import { adPath, campaignPath } from './paths';
import { adFormSchema } from './schemas';

const MOST_ADS = 100;
const AD_PATH = adPath(':campaignId', ':id');

const params = z.object({ campaignId: z.uuid(), id: z.uuid() });
const stateSchema = z.object({ state: z.enum(ads.state.enumValues) });

export async function addAdRoutes({ staff, sendPage, refresh, db, clock }: Desk) {
  await staff.register(multipart, UPLOAD_OPTIONS);

  async function findAd({ campaignId, id }: z.infer<typeof params>) {
    const { campaign, all } = await findCampaign(db, campaignId);
    const ad = all.flatMap((each) => each.ads).find((each) => each.id === id);
    if (ad && ad.campaignId !== campaignId) throw notFound('ad');
    return { campaign, all, ad };
  }

  staff.get(
    adPath(':campaignId', 'new'),
    { schema: { params: params.omit({ id: true }) } },
    async (request, reply) => {
      const { campaign } = await findCampaign(db, request.params.campaignId);
      const { link, imageId } = campaign.ads.at(-1) ?? {};
      const form = toForm({ language: 'en', link, imageId });
      const editor = <AdEditor campaign={campaign} id={crypto.randomUUID()} form={form} isNew />;
      return sendPage(reply, 'New ad', editor);
    },
  );

  staff.get(AD_PATH, { schema: { params } }, async (request, reply) => {
    const { campaign, ad } = await findAd(request.params);
    if (!ad) throw notFound('ad');
    const editor = <AdEditor campaign={campaign} id={ad.id} form={toForm(ad)} isNew={false} />;
    return sendPage(reply, 'Edit ad', editor);
  });

  staff.post(AD_PATH, { schema: { params } }, async (request, reply) => {
    const { values, imageFault } = await readAdUpload(request, db);
    const { campaign, ad } = await findAd(request.params);
    // Past figures are filed under the ad's language.
    if (ad) values.language = ad.language;
    const { data, form } = readForm(adFormSchema(campaign.isFinancial), values);
    if (imageFault) form.faults.image = imageFault;
    if (!data || imageFault || values.intent === 'preview') {
      const isSound = data && !imageFault;
      return sendPage(
        reply.code(isSound ? 200 : 400),
        isSound ? 'Preview' : 'Not saved',
        <AdEditor campaign={campaign} id={request.params.id} form={form} isNew={!ad} />,
      );
    }
    if (!ad && campaign.ads.filter(({ state }) => state !== 'archived').length >= MOST_ADS)
      throw new ApiError(409, 'too-many', `This campaign has ${MOST_ADS} ads. Archive one.`);
    await db
      .insert(ads)
      .values({ ...request.params, ...data })
      .onConflictDoUpdate({ target: ads.id, set: data });
    await refresh();
    return reply.redirect(campaignPath(campaign.id), 303);
  });

  staff.post(
    `${AD_PATH}/state`,
    { schema: { params, body: stateSchema } },
    async (request, reply) => {
      const { ad, ...found } = await findAd(request.params);
      if (!ad) throw notFound('ad');
      const { state } = request.body;
      if (state === 'active' && found.campaign.isFinancial && !ad.riskWarning) {
        const refusal = 'Not resumed. Add a risk warning to this ad first.';
        const page = <CampaignPage {...found} now={clock.now()} refusal={refusal} />;
        return sendPage(reply.code(409), 'Not resumed', page);
      }
      await db.update(ads).set({ state }).where(eq(ads.id, ad.id));
      await refresh();
      return reply.redirect(campaignPath(ad.campaignId), 303);
    },
  );
}
