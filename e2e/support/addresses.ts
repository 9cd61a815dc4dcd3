// The defaults differ from those of `npm run dev`, so both can run at once.
export const API_PORT = Number(process.env.PORT ?? 3100);
export const APP_PORT = Number(process.env.APP_PORT ?? 8181);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
