/** Gives `answer`, which is Seoul City Hall unless a test says, and counts how often it was asked. */
export function fakeLocation(answer: object = { point: { lat: 37.566345, lng: 126.977893 } }) {
  const location = {
    answer,
    asked: 0,
    async locate() {
      location.asked++;
      return location.answer;
    },
  };
  return location;
}
