export function SampleFarmOffer() {
  return null;
}
