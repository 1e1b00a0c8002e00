import { installFakeSockets } from "@tests/staff/support/fake-socket";

import { connectQueueSocket } from "./queue-socket";

function connect() {
  const sockets = installFakeSockets();
  const callbacks = {
    onQueueChange: jest.fn(),
    onConnectionChange: jest.fn(),
    onTokenRefused: jest.fn(),
  };
  const disconnect = connectQueueSocket({
    apiBaseUrl: "https://a.example",
    token: "t",
    ...callbacks,
  });
  return { sockets, disconnect, ...callbacks };
}

/** Drops the newest connection and returns the time until the next attempt. */
function measureRetryDelay(sockets) {
  const startTime = Date.now();
  sockets.at(-1).closeFromServer();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it("coalesces a burst of 500 events into a first and a last refetch", () => {
  const { sockets, onQueueChange } = connect();

  for (let index = 0; index < 500; index += 1) sockets[0].sendQueueEvent();
  expect(onQueueChange).toHaveBeenCalledTimes(1);
  jest.runAllTimers();

  expect(onQueueChange).toHaveBeenCalledTimes(2);
});

it("doubles the retry delay up to 30 seconds", () => {
  const { sockets } = connect();

  const actual = Array.from({ length: 7 }, () => measureRetryDelay(sockets));

  expect(actual).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
});

it("resets the retry delay once the token is accepted", () => {
  const { sockets } = connect();
  measureRetryDelay(sockets);
  sockets.at(-1).accept();
  jest.runAllTimers();

  expect(measureRetryDelay(sockets)).toBe(1000);
});

it("does not reconnect with a refused token", () => {
  const { sockets, onTokenRefused } = connect();

  sockets[0].closeFromServer(4401);
  jest.runAllTimers();

  expect(onTokenRefused).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it("does not reconnect after it was closed during a retry delay", () => {
  const { sockets, disconnect } = connect();
  sockets[0].closeFromServer();

  disconnect();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
