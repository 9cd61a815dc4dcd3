import { create as createAxios } from 'axios';

export const DEV_SERVER_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';

export const scenarioClient = createAxios({ baseURL: `${DEV_SERVER_URL}/dev/scenario` });

export const HAS_LIVE_FEEDS = process.env.EXPO_PUBLIC_FEEDS === 'live';
