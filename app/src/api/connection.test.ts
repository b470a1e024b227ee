import { createConnection } from './connection';

jest.useFakeTimers();

function setUp() {
  const sockets = [];
  const options = {
    getToken: async () => 'token',
    discardToken: jest.fn(async () => undefined),
    onStatus: jest.fn(),
    onText: jest.fn(),
    open() {
      sockets.push({ openedAt: Date.now(), close: jest.fn() });
      return sockets.at(-1);
    },
  };
  const connection = createConnection(options);
  connection.connect();
  const receive = () => sockets.at(-1).onmessage({ data: 'heartbeat' });

  /** Closes the newest socket, and gives the seconds until the next one opens. */
  async function drop(code = 1006) {
    const droppedAt = Date.now();
    sockets.at(-1).onclose({ code });
    await jest.advanceTimersToNextTimerAsync();
    return (sockets.at(-1).openedAt - droppedAt) / 1000;
  }
  return jest.advanceTimersByTimeAsync(0).then(() => ({
    ...options,
    connection,
    sockets,
    receive,
    drop,
  }));
}

beforeEach(() => {
  jest.clearAllTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

test('the wait doubles up to 30 s, and starts over after a connection that worked', async () => {
  const { drop, receive } = await setUp();
  const waits = [];
  while (waits.length < 7) waits.push(await drop());
  expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30]);

  receive();
  expect(await drop()).toBe(30);
  receive();
  receive();
  expect(await drop()).toBe(1);
});

test('phones come back at different moments', async () => {
  const { drop } = await setUp();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  expect(await drop()).toBe(0.5);
});

test('a connection that falls silent is replaced', async () => {
  const { sockets, receive, onStatus } = await setUp();
  receive();
  await jest.advanceTimersByTimeAsync(74_000);
  expect(sockets).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(onStatus.mock.calls).toEqual([[true], [false]]);
});

test('only a refusal drops the token', async () => {
  const { drop, discardToken } = await setUp();
  await drop(1006);
  expect(discardToken).not.toHaveBeenCalled();
  await drop(4401);
  expect(discardToken).toHaveBeenCalledWith('token');
});

test('closing while the token is being read opens nothing', async () => {
  const { connection, sockets } = await setUp();
  connection.connect();
  connection.close();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(sockets).toHaveLength(1);
});
