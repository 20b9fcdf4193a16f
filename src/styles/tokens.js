export const COLOR = {
  page: "#003262",
  headerTop: "#032E5D",
  panel: "#012B57",
  card: "#0B274A",
  well: "#0B1226",
  border: "#0C4A6E",
  outline: "#5A8BBE",

  gold: "#FFCD00",
  amber: "#FDB515",
  sky: "#93C5FD",

  text: "#E6ECF0",
  muted: "#A8B3CF",
  ink: "#082F49",
  error: "#FFCDD2",
  errorWell: "#4A1424",

  white: "#FFFFFF",
  black: "#000000",
};

/** The backgrounds offered for Presentation, by the name that users see. */
export const STAGE_COLORS = {
  Navy: COLOR.page,
  Black: COLOR.black,
  Green: "#14532D",
  Plum: "#6B1D5C",
  Amber: COLOR.amber,
  White: COLOR.white,
};

export const SPACE = {
  tiny: 4,
  small: 8,
  snug: 12,
  medium: 16,
  large: 24,
};

export const RADIUS = {
  input: 10,
  row: 12,
  button: 14,
  card: 20,
  result: 24,
  pill: 999,
};

export const TOUCH_TARGET = 48;

export const HEADING_FONT = "BricolageGrotesque_800ExtraBold";

// The app's own headings use the bundled font. Text that users wrote stays in
// the system font, which covers every script.
export const TYPE = {
  hero: { fontFamily: HEADING_FONT, fontSize: 28, color: COLOR.gold },
  title: { fontFamily: HEADING_FONT, fontSize: 22, color: COLOR.gold },
  cardTitle: { fontFamily: HEADING_FONT, fontSize: 18, color: COLOR.gold },
  userTitle: { fontWeight: "800", fontSize: 22, color: COLOR.gold },
  userCardTitle: { fontWeight: "800", fontSize: 18, color: COLOR.gold },
  label: { fontWeight: "700", fontSize: 16, color: COLOR.text },
  body: { fontSize: 16, color: COLOR.text },
  caption: { fontSize: 14, color: COLOR.muted },
};

/** Where system text scaling stops for headings, and for parts that can't scroll. */
export const SCALE_CAP = 1.4;

export const SURFACE = {
  card: {
    backgroundColor: COLOR.card,
    borderColor: COLOR.border,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  row: {
    backgroundColor: COLOR.well,
    borderColor: COLOR.border,
    borderWidth: 1,
    borderRadius: RADIUS.row,
  },
  raised: { boxShadow: "0 8px 24px rgba(0, 0, 0, 0.35)" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
};

/** The column that the header and every screen's content sit in. */
export const COLUMN = { width: "92%", maxWidth: 960, alignSelf: "center" };
