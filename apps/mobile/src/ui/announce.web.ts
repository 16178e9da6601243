/** react-native-web's announcement does nothing, so this writes to the live region in index.html. */
export function announce(sentence: string): void {
  const spoken = document.createElement('div');
  spoken.role = 'img';
  spoken.ariaLabel = sentence;
  document.getElementById('announcer')?.replaceChildren(spoken);
}
