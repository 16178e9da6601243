export function AccountShell(): null {
  return null;
}
