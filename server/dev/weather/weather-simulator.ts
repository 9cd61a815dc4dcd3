import { Injectable } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Airport } from '../../src/airports/airport.js';
import { AirportsService } from '../../src/airports/airports.service.js';
import type { RawAtis, RawMetar, RawTaf } from '../../src/weather/weather.sources.js';
import { createScriptedReports, type ScriptedReports, type WeatherScript } from './scripted-reports.js';
import { getWeatherProfile } from './simulated-conditions.js';
import { createAtis, createMetar, createTaf } from './simulated-reports.js';
import type { WeatherProfile } from './weather-profile.js';

const REPORT_CYCLE_MS = 30 * millisecondsInMinute;
const MAX_INITIAL_DRIFT_MS = 2 * millisecondsInMinute;
const WIND_SHIFT_DEG = 20;

interface Station {
  airport: Airport;
  profile: WeatherProfile;
}

interface LetterAdvance {
  count: number;
  atMs: number;
}

/** The weather of every airport. Each report is reissued every 30 minutes, and scenarios can replace any of them. */
@Injectable()
export class WeatherSimulator {
  private readonly stations: Station[];
  private readonly scriptsByIcao = new Map<string, ScriptedReports>();
  private readonly advancesByIcao = new Map<string, LetterAdvance>();
  private startedAtMs = Date.now();

  constructor(airports: AirportsService) {
    this.stations = airports.listAll().map((airport) => ({ airport, profile: getWeatherProfile(airport) }));
  }

  listMetars(): RawMetar[] {
    return this.stations.flatMap((station) => {
      const { airport, profile, cycleStartMs } = this.getCurrentState(station);
      return this.scriptsByIcao.get(airport.icao)?.metar ?? createMetar(airport, profile, cycleStartMs);
    });
  }

  listTafs(): RawTaf[] {
    return this.stations.flatMap(
      ({ airport, profile }) => this.scriptsByIcao.get(airport.icao)?.taf ?? createTaf(airport, profile, Date.now()),
    );
  }

  listAtis(includesAirport: (airport: Airport) => boolean): RawAtis[] {
    return this.stations
      .filter(({ airport }) => includesAirport(airport))
      .flatMap((station) => {
        const { airport, profile, cycleStartMs, letterOffset } = this.getCurrentState(station);
        return this.scriptsByIcao.get(airport.icao)?.atis ?? createAtis(airport, profile, cycleStartMs, letterOffset);
      });
  }

  applyScript(icao: string, script: WeatherScript): void {
    this.scriptsByIcao.set(icao, {
      ...this.scriptsByIcao.get(icao),
      ...createScriptedReports(icao, script, Date.now()),
    });
  }

  /** Issues the next ATIS letter and a METAR now, with a changed wind and QNH. Scripted reports stay as they are. */
  advanceLetter(icao: string): void {
    this.advancesByIcao.set(icao, { count: (this.advancesByIcao.get(icao)?.count ?? 0) + 1, atMs: Date.now() });
  }

  /** Whether a reset would change nothing but a few minutes of the reports' ages. */
  isInInitialState(): boolean {
    const hasScenario = this.scriptsByIcao.size > 0 || this.advancesByIcao.size > 0;
    return !hasScenario && Date.now() - this.startedAtMs < MAX_INITIAL_DRIFT_MS;
  }

  reset(): void {
    this.scriptsByIcao.clear();
    this.advancesByIcao.clear();
    this.startedAtMs = Date.now();
  }

  private getCurrentState({ airport, profile }: Station): Station & { cycleStartMs: number; letterOffset: number } {
    const cycleCount = Math.floor((Date.now() - this.startedAtMs) / REPORT_CYCLE_MS);
    const cycleStartMs = this.startedAtMs + cycleCount * REPORT_CYCLE_MS;
    const advance = this.advancesByIcao.get(airport.icao);
    if (!advance) return { airport, profile, cycleStartMs, letterOffset: cycleCount };
    return {
      airport,
      profile: changeProfile(profile, advance.count),
      cycleStartMs: Math.max(cycleStartMs, advance.atMs),
      letterOffset: cycleCount + advance.count,
    };
  }
}

/** Wind and QNH alternate between two values, so that they always suit the runways in use. */
function changeProfile(profile: WeatherProfile, advanceCount: number): WeatherProfile {
  const { wind, qnhHpa, metarAgeMinutes, atis } = profile;
  const step = advanceCount % 2;
  return {
    ...profile,
    wind: { ...wind, directionDeg: wind.directionDeg === null ? null : wind.directionDeg + step * WIND_SHIFT_DEG },
    qnhHpa: qnhHpa - step,
    metarAgeMinutes: metarAgeMinutes === null ? null : 0,
    atis: atis && { ...atis, ageMinutes: 0 },
  };
}
