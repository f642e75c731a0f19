const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 8180);

export const API_PORT = BASE_PORT;
export const MEDIA_PORT = BASE_PORT + 1;
export const APP_PORT = BASE_PORT + 2;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const BUCKET_URL = `http://127.0.0.1:${MEDIA_PORT}/tillsight`;
export const DATABASE_NAME = 'tillsight_e2e';
