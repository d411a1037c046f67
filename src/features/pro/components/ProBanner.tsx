export function ProBanner() {
  return null;
}
