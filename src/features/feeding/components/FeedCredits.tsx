export function FeedCredits() {
  return null;
}
