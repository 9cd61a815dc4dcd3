import { millisecondsInSecond } from 'date-fns/constants';
import { z } from 'zod';
import type { UpstreamClient } from '../../upstream/upstream-client.js';

const AUDIENCE = 'https://api.schiphol.nl/public';
const RENEWAL_MARGIN_MS = 60_000;

const tokenReplySchema = z.object({ access_token: z.string().min(1), expires_in: z.number().positive() });

export interface ClientCredentials {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
}

/** Obtains OAuth 2.0 client-credentials tokens and renews them shortly before they expire. */
export class AccessTokenProvider {
  private token: { value: string; renewAtMs: number } | null = null;

  constructor(
    private readonly client: UpstreamClient,
    private readonly credentials: ClientCredentials,
  ) {}

  async getToken(): Promise<string> {
    if (this.token && Date.now() < this.token.renewAtMs) return this.token.value;

    const { tokenUrl, clientId, clientSecret } = this.credentials;
    const form = {
      grant_type: 'client_credentials',
      client_id: clientId,
      client_secret: clientSecret,
      audience: AUDIENCE,
    };
    const reply = await this.client.fetchJson(tokenUrl, tokenReplySchema, { form });
    const renewAtMs = Date.now() + reply.expires_in * millisecondsInSecond - RENEWAL_MARGIN_MS;
    this.token = { value: reply.access_token, renewAtMs };
    return reply.access_token;
  }

  discardToken(): void {
    this.token = null;
  }
}
