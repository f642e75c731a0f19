import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** Joins arrays with commas, as the API requires, and omits empty values. */
function serializeParams(params: Record<string, unknown>): string {
  const entries = Object.entries(params).map(([name, value]) => [name, String(value ?? '')]);
  return new URLSearchParams(entries.filter(([, value]) => value !== '')).toString();
}

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: serializeParams });
