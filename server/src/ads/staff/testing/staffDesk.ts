import { randomUUID } from 'node:crypto';
import { parseHTML } from 'linkedom';
import sharp from 'sharp';
import { ADMIN_TOKEN } from '../../../testing/storage';
import { AD_TEXT, startAdServer } from '../../testing/adServer';
import { adPath, campaignPath } from '../paths';

const CAMPAIGN = { name: 'Spring', sponsor: 'Harbour', priority: '1', weight: '1' };

export const picture = (width = 1600, height = 1200) =>
  sharp({ create: { width, height, channels: 3, background: '#1E3A8A' } });

/** An ad server, with the staff's forms sent as a browser encodes them. */
export async function startStaffDesk() {
  const adServer = await startAdServer();

  async function open(path: string, body?: FormData | URLSearchParams) {
    const reply = await fetch(adServer.server.url + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${ADMIN_TOKEN}` },
      body,
    });
    const { document } = parseHTML(await reply.text());
    const texts = (selector: string) =>
      [...document.querySelectorAll(selector)].map((element) => element.textContent);
    const valueOf = (name: string) => document.querySelector(`[name=${name}]`).value;
    return { status: reply.status, texts, valueOf, faults: texts('[role=alert] li') };
  }

  const send = (path: string, fields) => open(path, new URLSearchParams(fields));

  return {
    ...adServer,
    open,
    send,
    move: (path: string, state: string) => send(`${path}/state`, { state }),
    async saveCampaign(fields = {}, id: string = randomUUID()) {
      const path = campaignPath(id);
      return { id, path, ...(await send(path, { ...CAMPAIGN, ...fields })) };
    },
    async saveAd(campaignId: string, fields = {}, id: string = randomUUID()) {
      const form = new FormData();
      for (const [name, value] of Object.entries({ ...AD_TEXT, ...fields }))
        form.append(name, Buffer.isBuffer(value) ? new File([value], 'picture.png') : value);
      const path = adPath(campaignId, id);
      return { id, path, ...(await open(path, form)) };
    },
  };
}
