export const CAMPAIGNS_PATH = '/admin/ads';
export const REPORT_PATH = '/admin/ads/report';
export const REPORTED_PATH = '/admin/ads/reported';

export const campaignPath = (id: string) => `${CAMPAIGNS_PATH}/campaigns/${id}`;

export const adPath = (campaignId: string, id: string) => `${campaignPath(campaignId)}/ads/${id}`;
