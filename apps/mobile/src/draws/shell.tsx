export function DrawsShell(): null {
  return null;
}
