import { parseFlightNumberSubject } from './subjects';

it.each([
  ['KL1001', 'KL1001'],
  [' kl 0643 ', 'KL643'],
  ['u2–8872', 'U28872'],
  ['klm1001', 'KLM1001'],
])('reads %j as the flight number %s', (text, expected) => {
  expect(parseFlightNumberSubject(text).key).toBe(expected);
});

it.each(['PH-BXA', 'N12345', '1001', 'KL123456', ''])('does not read %j as a flight number', (text) => {
  expect(parseFlightNumberSubject(text)).toBeNull();
});
