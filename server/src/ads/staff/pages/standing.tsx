import type { Tone } from '../../../admin/parts';
import type { Campaign } from '../../campaigns';
import { isOutranked, whyNotShowing } from '../../status';
import { formatCount, formatTime } from '../wording';

type Cause = ReturnType<typeof whyNotShowing>[number] | 'outranked';

const CAUSES: Record<Cause, [tone: Tone, label: string, advice: string]> = {
  draft: ['muted', 'Draft', 'It is a draft. Start it when its ads are ready.'],
  paused: ['warning', 'Paused', 'It is paused.'],
  archived: ['muted', 'Archived', 'It is archived.'],
  'not-started': ['muted', 'Scheduled', 'Its start has not come yet.'],
  ended: ['muted', 'Ended', 'Its end has passed. Move the end to run it again.'],
  'no-ads': ['warning', 'No ads', 'It has no running ad. Add or resume one.'],
  'no-risk-warning': [
    'loss',
    'Needs a risk warning',
    'It is a financial promotion, and a running ad has no risk warning.',
  ],
  'goal-reached': ['muted', 'Goal reached', 'It has reached its goal of views.'],
  'ahead-of-pace': ['gain', 'Ahead of pace', 'It is ahead of its pace, and comes back by itself.'],
  outranked: [
    'warning',
    'Outranked',
    'A campaign of higher priority with no cap or goal takes all its slots.',
  ],
};

export function standingOf(campaign: Campaign, all: Campaign[], now: number) {
  const causes: Cause[] = whyNotShowing(campaign, now);
  if (isOutranked(campaign, all, now)) causes.push('outranked');
  const [tone, label] = causes[0] ? CAUSES[causes[0]] : (['gain', 'Showing'] as const);
  return { tone, label, reasons: causes.map((cause) => CAUSES[cause][2]) };
}

export function scheduleOf({ startsAt, endsAt }: Campaign) {
  if (startsAt && endsAt) return `${formatTime(startsAt)} to ${formatTime(endsAt)}`;
  if (startsAt) return `From ${formatTime(startsAt)}`;
  return endsAt ? `Until ${formatTime(endsAt)}` : 'Always';
}

export const Goal = ({ campaign: { views, goalViews } }: { campaign: Campaign }) =>
  goalViews === null ? (
    <span class="muted">None</span>
  ) : (
    <>
      {`${formatCount(views)} of ${formatCount(goalViews)} (${Math.floor((views * 100) / goalViews)}%)`}
      <progress value={views} max={goalViews} aria-label="Progress toward the goal" />
    </>
  );
