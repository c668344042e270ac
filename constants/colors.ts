/** Every text colour reaches 7:1 on the page, the card and its own wash, and the outline 3:1. */
const light = {
  page: "#EFEAE0",
  card: "#FBF8F1",
  text: "#2B261F",
  soft: "#554A3A",
  outline: "#8A7C64",
  hairline: "#DDD4C2",
  tile: "#F3EBDA",
  scrim: "#1A1713A6",
  correct: "#1D5733",
  correctWash: "#E4F1E3",
  notYet: "#763F0A",
  notYetWash: "#F9ECD8",
  danger: "#8F2231",
  onGradient: "#FFFDF8",
  sheen: "#FFFFFF1F",
};

const dark: typeof light = {
  ...light,
  page: "#1A1713",
  card: "#2A251E",
  text: "#F3EDE1",
  soft: "#CDBFA6",
  outline: "#84775F",
  hairline: "#453D31",
  tile: "#362F25",
  scrim: "#000000B8",
  correct: "#8FD3A3",
  correctWash: "#1C3123",
  notYet: "#EDB878",
  notYetWash: "#382A18",
  danger: "#F7A6AE",
};

export const COLORS = { light, dark };
export type Scheme = keyof typeof COLORS;

/** Each part has a hue, so that someone who cannot read still knows where they are. */
export const HUES = {
  practice: {
    gradient: ["#165C60", "#0C3A3F"],
    light: { accent: "#135458", wash: "#E0EFEB" },
    dark: { accent: "#86CFCB", wash: "#1B3232" },
  },
  describe: {
    gradient: ["#8A3A22", "#5E2414"],
    light: { accent: "#7C321D", wash: "#F9E9DF" },
    dark: { accent: "#F2B79F", wash: "#3B261D" },
  },
  test: {
    gradient: ["#434B8E", "#282D5E"],
    light: { accent: "#3A4183", wash: "#E9EAF7" },
    dark: { accent: "#BCC2F7", wash: "#272A42" },
  },
  flashcards: {
    gradient: ["#445C25", "#293A14"],
    light: { accent: "#39511C", wash: "#E9F0DA" },
    dark: { accent: "#B9D38E", wash: "#29311C" },
  },
} as const;
export type Hue = keyof typeof HUES;

/** The grey that the pictures are shot on. It also fills the clear parts of a user's photo. */
export const PICTURE_BACKDROP = "#DEDEDB";
