/** Records what is played. A clip loads when `finishLoading` says so, and ends when `end` does. */
export function createFakeAudio() {
  const loading = new Map();
  const fake = {
    played: [],
    end: (_ending) => {},
    load: ({ key }) => new Promise((resolve, reject) => loading.set(key, { resolve, reject })),
    finishLoading: (key) => loading.get(key).resolve(`fake://${key}`),
    failLoading: (key) => loading.get(key).reject(new Error("No such clip")),
    play: (uri, rate) => fake.played.push([uri, rate]),
    stop() {},
    onEnd(listener) {
      fake.end = listener;
    },
  };
  return fake;
}
