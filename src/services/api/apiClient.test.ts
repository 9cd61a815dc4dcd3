import { z } from 'zod';
import { getNowMs } from '@/stores/clockStore';
import { createTestApi, TestResponse } from '../../../test/createTestApi';

const schema = z.object({ letter: z.string() });

function requestReport(reply) {
  return createTestApi({ 'GET /report': reply }).request(schema, { url: '/report' });
}

afterEach(() => jest.useRealTimers());

it('classifies a request without a response as offline', async () => {
  await expect(requestReport(undefined)).rejects.toMatchObject({ failure: 'offline', status: null });
});

it('classifies an error status as refused', async () => {
  await expect(requestReport(new TestResponse(503))).rejects.toMatchObject({ failure: 'refused', status: 503 });
});

it.each([{ letter: 7 }, '<html>Sign in to the Wi-Fi</html>', null])('refuses the body %j', async (body) => {
  await expect(requestReport(new TestResponse(200, body))).rejects.toMatchObject({ failure: 'refused' });
});

it('gives every request a 10 s timeout', async () => {
  const api = createTestApi({ 'GET /report': { letter: 'K' } });
  await api.request(schema, { url: '/report' });
  expect(api.requests[0].timeout).toBe(10_000);
});

it.each([
  ['3 hours slow', '2027-01-10T09:00:00.000Z', '2027-01-10T12:00:00.500Z'],
  ['5 minutes fast', '2027-01-10T12:05:00.000Z', '2027-01-10T12:00:00.500Z'],
  ['correct', '2027-01-10T12:00:00.900Z', '2027-01-10T12:00:00.900Z'],
])('takes the time from the server when the phone clock is %s', async (_, phoneTime, expected) => {
  jest.useFakeTimers({ now: new Date(phoneTime) });
  await requestReport(new TestResponse(200, { letter: 'K' }, { date: 'Sun, 10 Jan 2027 12:00:00 GMT' }));
  expect(new Date(getNowMs()).toISOString()).toBe(expected);
});

it.each([
  [
    'keeps a correct clock when a cached response has an old date',
    '2027-01-10T12:00:00.000Z',
    '2027-01-10T12:00:00.000Z',
  ],
  [
    'confirms a clock error in a cacheable response with an uncached one',
    '2027-01-10T15:00:00.000Z',
    '2027-01-10T12:00:00.500Z',
  ],
])('%s', async (_, phoneTime, expected) => {
  jest.useFakeTimers({ now: new Date(phoneTime) });
  const api = createTestApi({
    'GET /report': new TestResponse(
      200,
      { letter: 'K' },
      { date: 'Sun, 10 Jan 2027 10:00:00 GMT', 'cache-control': 'no-cache' },
    ),
    'GET /health': new TestResponse(200, {}, { date: 'Sun, 10 Jan 2027 12:00:00 GMT' }),
  });
  await api.request(schema, { url: '/report' });
  expect(new Date(getNowMs()).toISOString()).toBe(expected);
});
