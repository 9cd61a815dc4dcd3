import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { SECOND_MS } from '@/lib/format/time';
import { alertDataSchema } from '@/services/notifications/notifications';
import { useFollowStore } from '@/stores/follows/followStore';
import { scenarioClient } from '../devServer';
import { simulatedLockScreen } from '../lockScreen/simulatedLockScreen';
import { simulatedNotifications } from '../notifications/simulatedNotifications';
import type { FakePushGateway } from './fakePushGateway';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

const recordedPushesSchema = z.array(
  z.object({ sequence: z.int(), token: z.string(), type: z.string(), payload: z.looseObject({}) }),
);

/** Kept in the browser's storage, so that pushes sent while the page was closed arrive once when it opens. */
const deviceStore = createStore(
  persist(() => ({ token: randomUUID().replaceAll('-', ''), lastSequence: 0 }), { name: 'dev:push' }),
);
// `persist` writes only on a change, and the token must survive a reload.
deviceStore.setState({});

export const FAKE_PUSH_TOKEN = deviceStore.getState().token;

async function replayRecordedPushes(gateway: FakePushGateway): Promise<void> {
  const { lastSequence } = deviceStore.getState();
  // The last replayed push is requested again. It is absent after a server restart, which restarts the sequence.
  const { data } = await scenarioClient.get('push/messages', { params: { after: lastSequence - 1 } });
  const pushes = recordedPushesSchema.parse(data);
  deviceStore.setState({ lastSequence: pushes.at(-1)?.sequence ?? 0 });

  for (const { token, type, payload } of pushes.filter(({ sequence }) => sequence > lastSequence)) {
    if (type === 'liveactivity') simulatedLockScreen.applyPush(token, payload);
    else if (token === FAKE_PUSH_TOKEN) {
      const alert = alertDataSchema.parse(payload.body);
      simulatedNotifications.deliver(alert);
      void gateway.emitMessage({ type: 'alert', ...alert });
    }
  }
}

/** Stands in for APNs: delivers what the dev server records, while this device is registered there. */
export function startPushReplay(gateway: FakePushGateway): void {
  setTimeout(async () => {
    if (useFollowStore.getState().registeredToken) await replayRecordedPushes(gateway).catch(noop);
    startPushReplay(gateway);
  }, POLL_INTERVAL_MS);
}

/** Delivers a scripted delay message for the first followed flight, or else KL1002, without the server. */
export function replayScriptedDelay(): void {
  const entry = useFollowStore.getState().entries.find(({ follow }) => follow.kind !== 'airport');
  const followId = entry?.follow.id ?? randomUUID();
  simulatedNotifications.deliver({
    notification: {
      id: `${followId}.delay`,
      followId,
      kind: 'delay',
      title: `${entry?.title ?? 'KL1002'} is delayed 20 min`,
      body: 'This is a scripted message. Alerts can be delayed.',
      link: entry?.card?.props.link ?? 'rampside://boards',
    },
  });
}
