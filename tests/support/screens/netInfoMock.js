const listeners = new Set();
let state = { isConnected: true, type: 'cellular' };

export function setIsConnected(isConnected) {
  state = { isConnected, type: isConnected ? 'cellular' : 'none' };
  listeners.forEach((listener) => listener(state));
}

export const netInfoMock = {
  configure: jest.fn(),
  fetch: async () => state,
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
