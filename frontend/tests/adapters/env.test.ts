import { getApiUrl } from '@/config/env';

test('getApiUrl throws an error that names EXPO_PUBLIC_API_URL when it is unset', () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL must be the URL of the sections server');
});
