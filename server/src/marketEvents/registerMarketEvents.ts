import { MINUTE } from '@crypto-news/core/time';
import type { Market } from '../market/market';
import type { Push } from '../push/registerPush';
import type { Services } from '../services';
import { pushBigStories } from './bigStories';
import { pushSharpMoves } from './sharpMoves';

export function registerMarketEvents(
  services: Services,
  { market, push }: { market: Market; push: Push },
): void {
  market.onUpdate((snapshot) => pushSharpMoves(push, snapshot, services.clock.now()));
  services.jobs.every('big-stories', MINUTE, () => pushBigStories(push, services));
}
