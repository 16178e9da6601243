export function SyncShell(): null {
  return null;
}
