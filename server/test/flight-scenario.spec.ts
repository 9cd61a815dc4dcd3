import { describe, expect, it } from 'vitest';
import { SimulatedFlightsModule } from '../dev/flights/simulated-flights.module.js';
import type { SlotFlight } from '../src/schiphol/schiphol.schema.js';
import { setCurrentTime } from './support/clock.js';
import { startApp } from './support/start-app.js';

async function startSimulation() {
  setCurrentTime();
  const { app } = await startApp({ sources: { traffic: SimulatedFlightsModule, schiphol: SimulatedFlightsModule } });
  const postScenario = (path: string, payload: object = {}) =>
    app.inject({ method: 'POST', url: `/dev/scenario/${path}`, payload });
  const changeFlight = async (path: string, change: object): Promise<SlotFlight> => {
    const { flightId } = (await postScenario(path, change)).json();
    return (await app.inject(`/schiphol/boards?tab=focus&flightIds=${flightId}`)).json()[0];
  };
  return { app, postScenario, changeFlight };
}

describe('the flight scenario routes', () => {
  it('move an estimate without moving TOBT', async () => {
    const { changeFlight } = await startSimulation();
    const before = await changeFlight('departure', {});

    const after = await changeFlight('departure', { delayMin: 20 });

    expect(Date.parse(after.estimated!) - Date.parse(after.scheduled)).toBe(20 * 60_000);
    expect(after.tobt).toBe(before.tobt);
  });

  it('replace a cached TOBT at once', async () => {
    const { changeFlight } = await startSimulation();
    const before = await changeFlight('departure', {});

    const after = await changeFlight('departure', { tobtShiftMin: 20 });

    expect(Date.parse(after.tobt!) - Date.parse(before.tobt!)).toBe(20 * 60_000);
  });

  it('land the arrival on the board', async () => {
    const { changeFlight } = await startSimulation();

    expect(await changeFlight('arrival', { phase: 'landed' })).toMatchObject({ flightNo: 'KL1002', status: 'landed' });
  });

  it('land an aircraft whose trace is cached', async () => {
    const { app, postScenario } = await startSimulation();
    await app.inject({ method: 'PUT', url: '/dev/scenario/arrival', payload: { phase: 'cruise' } });
    await app.inject('/aircraft/484a12/legs');

    await postScenario('arrival', { phase: 'landed' });

    expect((await app.inject('/aircraft/484a12/legs')).json()).toMatchObject([
      { toIcao: 'EHAM', state: 'landed', onAt: expect.any(String) },
    ]);
  });

  it('let aircraft search resolve a codeshare through the board', async () => {
    const { app } = await startSimulation();

    expect((await app.inject('/aircraft?query=dl 9402')).json()).toMatchObject([{ registration: 'PH-BXA' }]);
  });

  it('are undone by a reset', async () => {
    const { postScenario, changeFlight } = await startSimulation();
    await changeFlight('departure', { isCancelled: true });

    await postScenario('reset');

    expect(await changeFlight('departure', {})).toMatchObject({ status: 'boarding' });
  });

  it('fill the focus tab with at least 1,500 flights', async () => {
    const { app, postScenario } = await startSimulation();

    await postScenario('sources', { board: 'large' });

    expect((await app.inject('/schiphol/boards?tab=focus')).json().length).toBeGreaterThanOrEqual(1500);
  });
});
