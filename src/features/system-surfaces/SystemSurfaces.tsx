export function SystemSurfaces() {
  return null;
}
