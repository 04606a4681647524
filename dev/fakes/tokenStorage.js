export function createFakeTokenStorage() {
  let storedToken = null;

  return {
    getToken: async () => storedToken,
    setToken: async token => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}
