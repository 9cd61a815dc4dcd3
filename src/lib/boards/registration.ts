/** The first that matches applies. Each captures the nationality mark and the rest. */
const REGISTRATION_PATTERNS = [/^([DFGI])([A-Z]{4})$/, /^(C)([FG][A-Z]{3})$/, /^(B)(\w{3,5})$/, /^([^N]\w)([A-Z]{3})$/];

/** Restores the hyphen that the board omits: "PH-BXC". A registration of another form, such as "N801DZ", is unchanged. */
export function hyphenateRegistration(registration: string): string {
  const pattern = REGISTRATION_PATTERNS.find((candidate) => candidate.test(registration));
  return pattern ? registration.replace(pattern, '$1-$2') : registration;
}
