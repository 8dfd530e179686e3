/** `shown` holds each source that the widgets were given, and `pinned` each style asked for. */
export function fakeHomeWidgets(system = 'ios') {
  const fake = {
    system,
    shown: [],
    pinned: [],
    canPin: true,
    show: async (source) => void fake.shown.push(source),
    clear: (language) => fake.show({ soldiers: [], setups: [], language }),
  };
  const pin = async (style) => fake.canPin && fake.pinned.push(style) > 0;
  const placedIds = async (style) =>
    fake.pinned.flatMap((each, id) => (each === style ? `${id}` : []));
  return system === 'android' ? Object.assign(fake, { pin, placedIds }) : fake;
}
