import { hyphenateRegistration } from './registration';

describe('hyphenateRegistration', () => {
  it.each(['PH-BXC', '9V-SMG', 'G-EUUA', 'C-FGDT', 'CS-TUA', 'B-18901', 'D2-TEH', 'N801DZ', 'JA873A', 'HL8082'])(
    'restores %s',
    (registration) => {
      expect(hyphenateRegistration(registration.replace('-', ''))).toBe(registration);
    },
  );
});
