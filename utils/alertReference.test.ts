import { isPushPayload, parseAlertLink } from './alertReference';

const ALERT_ID = '3f2b8c1e-7a4d-4e6f-9b0a-5c1d2e3f4a5b';
const PAYLOAD = { alertId: ALERT_ID, type: 'void', storeName: 'Lakeview #114', amountCents: -1250 };

it('accepts the payload that the server sends', () => {
  expect(isPushPayload(PAYLOAD)).toBe(true);
});

it.each([
  null,
  'text',
  { ...PAYLOAD, alertId: '../me' },
  { ...PAYLOAD, type: 'sale' },
  { ...PAYLOAD, amountCents: '12' },
])('rejects the payload %j', (data) => {
  expect(isPushPayload(data)).toBe(false);
});

it.each([
  [`tillsight://alerts/${ALERT_ID}`, ALERT_ID],
  [`tillsight:///alerts/${ALERT_ID.toUpperCase()}/?source=mail`, ALERT_ID],
  ['tillsight://alerts/count', null],
  [`tillsight://alerts/${ALERT_ID}/clips`, null],
  [`tillsight://settings?next=/alerts/${ALERT_ID}`, null],
])('parses the link %s as %s', (url, expected) => {
  expect(parseAlertLink(url)).toBe(expected);
});
