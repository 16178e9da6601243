export function AlertsShell(): null {
  return null;
}
