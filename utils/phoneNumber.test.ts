import { parsePhoneInput } from './phoneNumber';

it.each([
  ['3125550142', 'US', '+13125550142'],
  [' (312) 555-0142 ', 'US', '+13125550142'],
  ['1.312.555.0142', 'US', '+13125550142'],
  ['tel:+1-312-555-0142', 'GB', '+13125550142'],
  ['\u202a+1\u00a0(312)\u00a0555\u20110142\u202c', 'US', '+13125550142'],
  ['３１２５５５０１４２', 'US', '+13125550142'],
  ['020 7946 0958', 'GB', '+442079460958'],
  ['+44 (0)20 7946 0958', 'US', '+442079460958'],
  ['0044 20 7946 0958', 'US', '+442079460958'],
])('parses %j with country %s as %s', (input, country, expected) => {
  expect(parsePhoneInput(input, country)?.number).toBe(expected);
});

it.each(['', '312 555', '312555014299', 'Robin'])('rejects %j', (input) => {
  expect(parsePhoneInput(input, 'US')).toBeUndefined();
});
