import { configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { navigationRef } from '../../navigation/routes';
import { renderScreens } from '../../testing/renderScreens';
import { AdCard } from './AdCard';

// Each action waits for a sheet to slide away.
configure({ asyncUtilTimeout: 30_000 });

const ad = {
  sponsor: 'Harbour <b>Exchange</b>',
  title: 'Trade {{anything}}',
  body: 'Low fees',
  button: 'Join',
  link: 'https://harbour.example/',
  imageUrl: null,
  riskWarning: 'You can lose all that you put in',
};
const uncapped = {
  language: 'en',
  categoryId: null,
  campaignsInDraw: 1,
  viewsToday: 1,
  dailyCap: null,
  viewsInAll: 4,
  totalCap: null,
};

async function drawCard(reasons = uncapped) {
  const calls = [];
  function Feed() {
    const [isHidden, setHidden] = useState(false);
    const note = (call, hides) => {
      calls.push(call);
      setHidden(hides);
    };
    return (
      <AdCard
        {...{ ad, reasons, isHidden }}
        onOpen={() => note('open', false)}
        onHide={() => note('hide', true)}
        onUndoHide={() => note('undo', false)}
        onReport={(reason) => note(reason, true)}
      />
    );
  }
  await renderScreens({ Feed, Paywall: () => null });
  return calls;
}

async function press(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole('button', { name }));
}

test('says "Ad" first, then every word as written, and opens on a tap', async () => {
  const calls = await drawCard();
  const name = `Ad. ${ad.sponsor}. ${ad.title}. Low fees. ${ad.riskWarning}. Join`;
  expect(screen.getByText(ad.riskWarning).props.numberOfLines).toBeUndefined();
  fireEvent.press(screen.getByRole('link', { name }));
  expect(calls).toEqual(['open']);
});

test('explains the category, the draw and both caps', async () => {
  const reasons = { categoryId: 'defi', campaignsInDraw: 3, dailyCap: 2, totalCap: 10 };
  await drawCard({ ...uncapped, ...reasons });
  await press('Ad options', 'Why this ad');
  expect(await screen.findByText('You are reading the DeFi category.')).toBeTruthy();
  expect(screen.getByText(/Campaigns in the draw: 3/)).toBeTruthy();
  expect(screen.getByText(/last 24 hours: 1\. The limit is 2/)).toBeTruthy();
  expect(screen.getByText(/in all: 4\. The limit is 10/)).toBeTruthy();
});

test('claims no reason that played no part', async () => {
  await drawCard();
  await press('Ad options', 'Why this ad');
  expect(await screen.findByText('This campaign has no limit on views.')).toBeTruthy();
  expect(screen.queryByText(/You are reading|in the draw|The limit is/)).toBeNull();
});

test('hides, also from a screen reader, and comes back on Undo', async () => {
  const calls = await drawCard();
  await press('Ad options', 'Hide');
  await screen.findByText(/^Ad hidden/);
  expect(screen.queryByRole('link')).toBeNull();
  await press('Undo');
  expect(screen.getByRole('link')).toBeTruthy();
  expect(calls).toEqual(['hide', 'undo']);
});

test('reports with the chosen reason', async () => {
  const calls = await drawCard();
  await press('Ad options', 'Report', 'Misleading');
  await screen.findByText(/^Thanks for the report/);
  expect(calls).toEqual(['misleading']);
});

test('"Remove ads" opens the Paywall, and is no tap on the ad', async () => {
  const calls = await drawCard();
  await press('Ad options', 'Remove ads');
  const paywall = { name: 'Paywall', params: { reason: 'ads' } };
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(paywall));
  expect(calls).toEqual([]);
});
