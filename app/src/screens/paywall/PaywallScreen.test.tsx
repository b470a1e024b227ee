import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../api/errors';
import { request } from '../../api/request';
import { navigationRef } from '../../navigation/routes';
import { useEntitlement } from '../../state/entitlement';
import { renderScreens } from '../../testing/renderScreens';
import { PaywallScreen } from './PaywallScreen';

jest.mock('../../api/request');

const FREE = { plan: 'free', expiresAt: null };
const PRO = { plan: 'pro', expiresAt: null };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

let replies;
beforeEach(() => {
  replies = { offer: { hasTrial: true }, purchase: PRO, restore: FREE };
  request.mockImplementation(async (path) => {
    const reply = replies[path.split('/').at(-1)];
    if (reply instanceof Error) throw reply;
    return reply;
  });
  useEntitlement.setState({ status: 'free', entitlement: FREE });
});

async function open(reason) {
  const defaultOptions = { queries: { retry: false }, mutations: { gcTime: 0 } };
  const client = new QueryClient({ defaultOptions });
  const Paywall = (props) => (
    <QueryClientProvider client={client}>
      <PaywallScreen {...props} />
    </QueryClientProvider>
  );
  await renderScreens({ AlertForm: () => null, Paywall });
  await act(async () => navigationRef.navigate('Paywall', { reason }));
}

test('it says why it opened, sells the chosen plan, and goes back', async () => {
  await open('alerts');
  expect(screen.getByText(/keeps 3 alerts active/)).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: /Save 33%/ })).toBeChecked();
  expect(screen.getByText('$3.33 a month, billed once a year')).toBeOnTheScreen();
  expect(screen.getByText('Test purchase: nothing is charged.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  await press('Start 7-day free trial');

  await screen.findByText('PRO is on.');
  expect(request.mock.lastCall[1].body).toEqual({ plan: 'monthly' });
  expect(useEntitlement.getState().status).toBe('pro');
  expect(navigationRef.getCurrentRoute().name).toBe('AlertForm');
});

test('a failed purchase and an empty restore say so, and give nothing', async () => {
  replies = { ...replies, offer: { hasTrial: false }, purchase: new ApiError('offline') };
  await open('constructor');
  await press('Subscribe');
  await screen.findByText(/didn’t answer/);
  await press('Restore purchases');
  await screen.findByText('No active subscription was found.');
  expect(useEntitlement.getState().status).toBe('free');
});

test('plans that failed to load can be tried again, and may not be on sale', async () => {
  replies.offer = new ApiError('offline');
  await open();
  await screen.findByText('Couldn’t load the plans');
  replies.offer = new ApiError('refused', { status: 403 });
  await press('Try again');
  await screen.findByText(/isn’t on sale/);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a subscriber is offered nothing', async () => {
  const entitlement = { plan: 'trial', expiresAt: new Date(2030, 0, 9).toISOString() };
  useEntitlement.setState({ status: 'pro', entitlement });
  await open('alerts');
  expect(screen.getByText(/Active until Jan 9, 2030/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
