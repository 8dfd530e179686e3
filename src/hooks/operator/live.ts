/** Query options for a desk's list, which members and colleagues change while it is open. */
export const LIVE = {
  refetchOnMountOrArgChange: true,
  pollingInterval: 10_000,
  skipPollingIfUnfocused: true,
};
