export function PremiumShell(): null {
  return null;
}
