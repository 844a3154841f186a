/** Brand is for what can be pressed or is picked. Every other colour is a status. */
export type Tone = "brand" | "success" | "info" | "warning" | "danger" | "neutral";

export interface Palette {
  dark: boolean;
  page: string;
  bar: string;
  card: string;
  sunken: string;
  hairline: string;
  line: string;
  text: string;
  secondary: string;
  onFill: string;
  scrim: string;
  /** Strong ink goes on the pale wash of the same tone. */
  ink: Record<Tone, string>;
  wash: Record<Tone, string>;
  map: { land: string; water: string; park: string; road: string; grid: string; label: string };
}

export const LIGHT: Palette = {
  dark: false,
  page: "#F6F8FB",
  bar: "#FFFFFF",
  card: "#FFFFFF",
  sunken: "#F1F4F8",
  hairline: "#E3E8EF",
  line: "#CBD5E1",
  text: "#0F172A",
  secondary: "#475569",
  onFill: "#FFFFFF",
  scrim: "#0F172A73",
  ink: {
    brand: "#0F4C75",
    success: "#0E7555",
    info: "#1F5DB8",
    warning: "#9A4F08",
    danger: "#B42318",
    neutral: "#475569",
  },
  wash: {
    brand: "#E6F0F8",
    success: "#E5F4ED",
    info: "#E4EDFB",
    warning: "#FCEED6",
    danger: "#FEE4E2",
    neutral: "#F1F4F8",
  },
  map: {
    land: "#E8EDF3",
    water: "#C2D9EE",
    park: "#D3E8DA",
    road: "#FFFFFF",
    grid: "#D9E0E9",
    label: "#5B6B82",
  },
};

export const DARK: Palette = {
  dark: true,
  page: "#0B1018",
  bar: "#121823",
  card: "#19212E",
  sunken: "#0F151E",
  hairline: "#2A3445",
  line: "#3A475C",
  text: "#E6EAF2",
  secondary: "#94A3B8",
  onFill: "#0B1018",
  scrim: "#000000A6",
  ink: {
    brand: "#7BC0FF",
    success: "#34D399",
    info: "#93C5FD",
    warning: "#FBBF24",
    danger: "#F87171",
    neutral: "#94A3B8",
  },
  wash: {
    brand: "#0F2236",
    success: "#0E2A1F",
    info: "#0F1F36",
    warning: "#2D1F08",
    danger: "#2C100E",
    neutral: "#1A2230",
  },
  map: {
    land: "#0F151E",
    water: "#0B2238",
    park: "#0F261D",
    road: "#232D3D",
    grid: "#1A2230",
    label: "#7C8BA1",
  },
};
