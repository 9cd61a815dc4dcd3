import type { Generated } from 'kysely';

export interface DeviceTable {
  id: Generated<string>;
  token: string;
  environment: 'sandbox' | 'production';
  push_to_start_token: string | null;
  palette: 'dim' | 'bright' | 'system';
  /** The `pushEnabled` of the latest registration. */
  is_push_enabled: boolean;
  registered_at: Date;
}

export interface FollowTable {
  row_id: Generated<string>;
  device_id: string;
  id: string;
  kind: 'flight' | 'slot' | 'airport';
  /** The follow without its state, as JSON. */
  options: string;
  subject_key: string;
  state: string | null;
  /** Also the row's version: the worker writes a state only if this is what it read. */
  state_updated_at: Date | null;
  /** The follow has ended and its last notification is delivered. */
  is_finished: boolean;
  expires_at: Date;
  activity_token: string | null;
  activity_started_at: Date | null;
  card_signature: string | null;
  card_pushed_at: Date | null;
}

export interface Tables {
  device: DeviceTable;
  follow: FollowTable;
}
