export function SystemSettings() {
  return null;
}
