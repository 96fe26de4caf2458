const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Simulates airplane mode for a test file, and fails any test that tries to use the network. */
export function disableNetwork() {
  const openConnection = jest.fn(function () {
    throw new TypeError('Network request failed');
  });
  beforeAll(() => {
    for (const name of NETWORK_APIS) {
      Object.defineProperty(globalThis, name, { configurable: true, value: openConnection });
    }
  });
  afterEach(() => expect(openConnection).not.toHaveBeenCalled());
}
