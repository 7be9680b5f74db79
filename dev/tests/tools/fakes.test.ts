import { createFakeServices } from '../../fakes/create-fake-services';

describe('file storage', () => {
  test.each([
    [0, 'old'],
    [1, ''],
    [2, 'ab'],
  ])(
    'a write interrupted at step %i leaves "%s" for the next launch',
    async (stepIndex, expectedContent) => {
      const { files, backingStore } = createFakeServices();
      await files.writeFile('a.json', 'old');
      files.interruptAtStep(stepIndex);

      await expect(files.writeFile('a.json', 'abcd')).rejects.toThrow('interrupted');

      expect(await createFakeServices({ backingStore }).files.readFile('a.json')).toBe(
        expectedContent,
      );
    },
  );

  test('a write to a full disk truncates the file', async () => {
    const { files } = createFakeServices();
    await files.writeFile('a.json', 'old');
    files.state.setState({ isDiskFull: true });

    await expect(files.writeFile('a.json', 'new')).rejects.toThrow('ENOSPC');

    expect(await files.readFile('a.json')).toBe('');
  });
});

describe('clock', () => {
  test('ticks at every whole second, whatever the size of the steps', () => {
    const { clock } = createFakeServices();
    const tickTimesMs = [];
    clock.subscribeToTicks(() => tickTimesMs.push(clock.getMonotonicTimeMs()));

    [700, 700, 1700].forEach((durationMs) => clock.advanceTime(durationMs));

    expect(tickTimesMs).toEqual([1000, 2000, 3000]);
  });

  test('setting the wall time leaves the monotonic time unchanged', () => {
    const { clock } = createFakeServices();
    clock.advanceTime(5000);

    clock.setWallTimeMs(42);

    expect([clock.getWallTimeMs(), clock.getMonotonicTimeMs()]).toEqual([42, 5000]);
  });
});

test('requests fail while offline', async () => {
  const sectionsPayload = { version: 1, sections: [] };
  const { apiClient } = createFakeServices({ sectionsPayload, isOnline: false });

  await expect(apiClient.get('/sections')).rejects.toThrow('Network Error');
});

test('a hanging purchase takes the outcome that is set when the store recovers', async () => {
  const { billing } = createFakeServices();
  billing.state.setState({ availability: 'hanging' });
  const purchasePromise = billing.buy();

  billing.state.setState({ availability: 'available', buyOutcome: 'cancelled' });

  expect(await purchasePromise).toBe('cancelled');
});
