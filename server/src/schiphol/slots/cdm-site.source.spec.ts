import { describe, expect, it } from 'vitest';
import { createJsonReply, startUpstreamServer, type UpstreamReply } from '../../../test/support/upstream-server.js';
import { buildBoardFlight, buildCdmPage } from '../schiphol.fixture.js';
import { CdmSiteSource } from './cdm-site.source.js';

const flight = buildBoardFlight({ flightNo: 'KL681' });
const flightPage = { body: buildCdmPage({ name: 'KL0681' }) };

async function fetchSlotTimes(repliesByForm: Record<string, UpstreamReply>) {
  const { url } = await startUpstreamServer(({ method, headers, body }) => {
    const isValid = method === 'POST' && headers['x-postcontents'] === '1';
    return (isValid && repliesByForm[body]) || { status: 400 };
  });
  return new CdmSiteSource({ url, lookupsPerMinute: 60, timeoutMs: 5000 }).fetchSlotTimes(flight);
}

describe('CdmSiteSource', () => {
  it('reads the page of a single match with a zero-padded name', async () => {
    expect(await fetchSlotTimes({ 'search=KL681&js=true': flightPage })).toMatchObject({
      tobt: '2027-01-10T13:11:00.000Z',
    });
  });

  it('follows the exact match among several', async () => {
    const multiple = [
      { id: '7', name: 'KL6810' },
      { id: '8', name: 'KL0681' },
    ];

    const slotTimes = await fetchSlotTimes({
      'search=KL681&js=true': createJsonReply({ multiple }),
      'id=8&js=true': flightPage,
    });

    expect(slotTimes).toMatchObject({ tobt: '2027-01-10T13:11:00.000Z' });
  });

  it('does not choose between two exact matches', async () => {
    const multiple = [
      { id: '8', name: 'KL0681' },
      { id: '9', name: 'KL0681' },
    ];

    const slotTimes = await fetchSlotTimes({
      'search=KL681&js=true': createJsonReply({ multiple }),
      'id=8&js=true': flightPage,
    });

    expect(slotTimes).toBeNull();
  });

  it('reads an error reply as no slot times', async () => {
    expect(await fetchSlotTimes({ 'search=KL681&js=true': createJsonReply({ error: 'not found' }) })).toBeNull();
  });
});
