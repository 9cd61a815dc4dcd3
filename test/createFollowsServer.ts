import type { InternalAxiosRequestConfig } from 'axios';
import type {
  FlightCardProps,
  Follow,
  FollowNotification,
  FollowRegistration,
  FollowState,
  FollowStatus,
  FollowStatusRequest,
} from '@/services/api/generated';
import { createSimulatedBackgroundRefresh } from '../dev/background/simulatedBackgroundRefresh';
import { createSimulatedLockScreen } from '../dev/lockScreen/simulatedLockScreen';
import { createSimulatedNotifications } from '../dev/notifications/simulatedNotifications';
import { createFakePushGateway } from '../dev/push/fakePushGateway';
import { buildFlightCard } from './builders/cards';
import { buildFollowState, buildNotification } from './builders/follows';
import { createTestApi, TestResponse, type TestRoutes } from './createTestApi';
import { createTestServices, TEST_PUSH_TOKEN } from './createTestServices';

const CARD_LINK = 'rampside://map?icao24=484a12&lat=52.1&lon=3.9&seenAt=2027-01-10T13%3A00%3A00Z';

/** Answers the follow routes for KL1002. A test changes its fields between syncs. */
class FollowsServer {
  pushMode: 'enabled' | 'disabled' | 'refused' = 'enabled';
  /** The state that the worker has stored. */
  storedState: FollowState | null = null;
  /** Is notified to every follow whose state is older than revision 2. */
  event: Partial<FollowNotification> | null = null;
  isEnded = false;
  checkIntervalMs = 60_000;
  readonly registrations: FollowRegistration[] = [];
  readonly statusRequests: FollowStatusRequest[] = [];

  readonly routes: TestRoutes = {
    'PUT /follows': ({ data }: InternalAxiosRequestConfig) => this.register(JSON.parse(data)),
    'POST /follows/status': ({ data }: InternalAxiosRequestConfig) => {
      const request: FollowStatusRequest = JSON.parse(data);
      this.statusRequests.push(request);
      return { follows: request.follows.map((follow) => this.buildStatus(follow, request.palette)) };
    },
  };

  goOffline() {
    Object.keys(this.routes).forEach((route) => delete this.routes[route]);
  }

  private register(registration: FollowRegistration) {
    if (this.pushMode === 'refused') return new TestResponse(503);
    this.registrations.push(registration);
    return {
      pushEnabled: this.pushMode === 'enabled',
      follows: registration.follows.map(({ id }) => ({
        id,
        state: this.storedState,
        expiresAt: '2027-01-12T00:00:00Z',
      })),
    };
  }

  private buildStatus({ id, kind, state }: Follow, palette: FlightCardProps['palette']): FollowStatus {
    const isDue = this.event !== null && Number(state?.value ?? 0) < 2;
    const card = buildFlightCard({ followId: id, palette, link: CARD_LINK, updatedAtMs: Date.now() });
    return {
      id,
      card: kind === 'airport' ? null : card,
      notification: isDue ? buildNotification(id, { ...this.event }) : null,
      state: buildFollowState(this.event ? 2 : 1),
      isEnded: this.isEnded,
      aircraft: kind === 'flight' ? { icao24: '484a12', registration: 'PH-BXA', type: 'B738' } : null,
      nextCheckAt: new Date(Date.now() + this.checkIntervalMs).toISOString(),
    };
  }
}

/** Returns the server, and stand-in services that are connected to it. */
export function createFollowsServer(permission: 'undetermined' | 'granted' | 'denied' = 'granted') {
  const server = new FollowsServer();
  const api = createTestApi(server.routes);
  const services = {
    ...createTestServices(),
    api,
    lockScreen: createSimulatedLockScreen(),
    notifications: createSimulatedNotifications(),
    pushGateway: createFakePushGateway(api, TEST_PUSH_TOKEN),
    backgroundRefresh: createSimulatedBackgroundRefresh(),
  };
  services.notifications.store.setState({ permission });
  return { server, services };
}
