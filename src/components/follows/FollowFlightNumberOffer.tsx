export function FollowFlightNumberOffer(_props: { query: string; onClose: () => void }): null {
  return null;
}
