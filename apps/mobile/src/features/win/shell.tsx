export function WinShell(): null {
  return null;
}
