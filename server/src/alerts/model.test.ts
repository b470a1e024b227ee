import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@crypto-news/core/time';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startAlertServer } from './testing/alertServer';

/** The rules for one alert, as docs/alerts.md words them. */
function createModel({ lower, upper, repeat }, firstPrice: number) {
  const sideOf = (price) => (lower && price < lower ? -1 : upper && price > upper ? 1 : 0);
  const model = { state: 'active', fired: [], side: sideOf(firstPrice), isOwed: false };
  let lastFiredAt = -Infinity;
  return Object.assign(model, {
    see(price: number | null, now: number) {
      if (model.state !== 'active' || price === null) return;
      const side = sideOf(price);
      model.isOwed = side !== 0 && (model.isOwed || side !== model.side);
      model.side = side;
      if (!model.isOwed || (repeat === 'always' && now - lastFiredAt < MINUTE)) return;
      model.fired.push([now, price]);
      model.isOwed = false;
      lastFiredAt = now;
      if (repeat === 'once') model.state = 'triggered';
    },
    toggle(price: number) {
      model.state = model.state === 'active' ? 'paused' : 'active';
      Object.assign(model, { side: sideOf(price), isOwed: false });
    },
  });
}

const rule = fc
  .record({
    lower: fc.constantFrom(null, 2, 3),
    upper: fc.constantFrom(null, 4, 5),
    repeat: fc.constantFrom('once', 'always', 'always'),
  })
  .filter(({ lower, upper }) => lower !== null || upper !== null);
const step = fc.record({
  price: fc.constantFrom(null, 1, 2, 3, 4, 5, 6),
  wait: fc.constantFrom(1, 20, 30, 59, 60).map((seconds) => seconds * SECOND),
  toggled: fc.option(fc.nat(2), { freq: 2 }),
});

test('the SQL check agrees with a plain model of the rules', async () => {
  const world = await startAlertServer();
  onTestFinished(world.close);
  let firings = 0;

  const property = fc.asyncProperty(
    fc.tuple(rule, rule, rule),
    fc.array(step, { minLength: 30, maxLength: 30 }),
    async (rules, steps) => {
      let lastPrice = 3;
      await world.moveTo(lastPrice);
      const device = await world.newDevice();
      const cases = rules.map((one) => ({ id: randomUUID(), one, model: createModel(one, 3) }));
      for (const { id, one } of cases) await device.save(id, one);

      for (const [index, { price, wait, toggled }] of steps.entries()) {
        await world.moveTo(price, wait);
        lastPrice = price ?? lastPrice;
        for (const { model } of cases) model.see(price, world.clock.now());
        if (toggled === null || index % 2) continue;
        const { id, one, model } = cases[toggled];
        model.toggle(lastPrice);
        await device.save(id, { ...one, state: model.state });
      }

      const [notified, listed] = [await device.notified(), await device.list()];
      firings += notified.length;
      for (const { id, model } of cases) {
        const own = notified.filter(({ alertId }) => alertId === id);
        expect(own.map(({ createdAt, value }) => [Date.parse(createdAt), value])).toEqual(
          model.fired,
        );
        expect(listed.find((alert) => alert.id === id).state).toBe(model.state);
        await device.delete(`/alerts/${id}`);
      }
    },
  );
  await fc.assert(property, { seed: 20_240_805, numRuns: 15, endOnFailure: true });
  expect(firings).toBeGreaterThan(50);
});
