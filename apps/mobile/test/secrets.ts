export function memorySecrets() {
  let stored = null;
  return {
    read: async () => stored,
    write: async (value) => {
      stored = value;
    },
  };
}
