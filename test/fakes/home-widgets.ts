/** `shown` holds each source that the widgets were given, and `pinned` each style asked for. */
export function fakeHomeWidgets(system = 'ios') {
  const fake = {
    system,
    shown: [],
    pinned: [],
    canPin: true,
    show: async (source) => void fake.shown.push(source),
    cleared: 0,
    clear: async () => void fake.cleared++,
  };
  const pin = async (style) => fake.canPin && fake.pinned.push(style) > 0;
  return system === 'android' ? Object.assign(fake, { pin }) : fake;
}
