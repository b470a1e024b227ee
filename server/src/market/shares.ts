import { DAY, MINUTE } from '@crypto-news/core/time';
import { sql } from 'drizzle-orm';
import type { Services } from '../services';
import type { ProviderOptions } from './provider/caller';
import { marketShares as shares } from './tables';

export function createSpending({ db, clock }: Services): ProviderOptions['spend'] {
  return async (name, { perMinute, perDay }) => {
    const minute = Math.floor(clock.now() / MINUTE);
    const day = Math.floor(clock.now() / DAY);
    const inMinute = sql`case when ${shares.minute} = ${minute} then ${shares.inMinute} + 1 else 1 end`;
    const inDay = sql`case when ${shares.day} = ${day} then ${shares.inDay} + 1 else 1 end`;
    const counted = await db
      .insert(shares)
      .values({ name, minute, day, inMinute: 1, inDay: 1 })
      .onConflictDoUpdate({
        target: shares.name,
        set: { minute, day, inMinute, inDay },
        setWhere: sql`${inMinute} <= ${perMinute} and ${inDay} <= ${perDay}::float8`,
      })
      .returning({ name: shares.name });
    return counted.length > 0;
  };
}
