/** Screens are tested as on a phone, which has no such service. */
export const fakeDesktop = () => null;
