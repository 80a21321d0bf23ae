import { startProbing } from './startProbing';

function createReader(probeServer) {
  return { probeServer: jest.fn(probeServer), restartNetwork: jest.fn() };
}

const createAnsweringReader = () => createReader(async () => {});
const createSilentReader = () => createReader(() => new Promise(() => {}));

beforeEach(() => {
  jest.useFakeTimers();
});

describe('startProbing', () => {
  test('leaves an answering connection alone', async () => {
    const reader = createAnsweringReader();
    startProbing(reader);

    await jest.advanceTimersByTimeAsync(66000);

    expect(reader.probeServer).toHaveBeenCalledTimes(3);
    expect(reader.restartNetwork).not.toHaveBeenCalled();
  });

  test('restarts a silent connection after 27 s', async () => {
    const reader = createSilentReader();
    startProbing(reader);

    await jest.advanceTimersByTimeAsync(27000);

    expect(reader.restartNetwork).toHaveBeenCalledTimes(1);
  });

  test('doubles the delay between restarts', async () => {
    const reader = createSilentReader();
    const restartTimes = [];
    const startMs = Date.now();
    reader.restartNetwork.mockImplementation(() => restartTimes.push(Date.now() - startMs));
    startProbing(reader);

    await jest.advanceTimersByTimeAsync(50000);

    expect(restartTimes).toEqual([27000, 33000, 40000, 49000]);
  });

  test('a probe that is in flight when probing stops restarts nothing', async () => {
    const reader = createSilentReader();
    const stopProbing = startProbing(reader);
    await jest.advanceTimersByTimeAsync(23000);

    stopProbing();
    await jest.advanceTimersByTimeAsync(60000);

    expect(reader.restartNetwork).not.toHaveBeenCalled();
  });
});
