export type Drawing = {
  /** The side of the square picture, in pixels. */
  size: number;
  /** The mark's width as a share of the picture's. */
  scale: number;
  sun: string;
  horizon: string;
  /** Transparent when left out. */
  ground?: string;
  /** The ground's corner radius as a share of the picture's width. */
  rounding?: number;
};

// The mark is 100 wide, with the sun's centre at the origin.
const MARK = { width: 100, top: -47, bottom: 30 };
const STROKE = 'stroke-width="7" stroke-linecap="round" fill="none"';
const RAY_ANGLES = [-72, -36, 0, 36, 72];

/** A sun rising from an open book, whose two pages are the horizon. */
const mark = ({ sun, horizon }: Drawing) => `
  <path d="M-24.6 4.4A25 25 0 1 1 24.6 4.4Q10 6.6 0 14Q-10 6.6-24.6 4.4Z" fill="${sun}"/>
  ${RAY_ANGLES.map((angle) => `<path d="M0-35V-43.5" transform="rotate(${angle})" stroke="${sun}" ${STROKE}/>`).join("")}
  <path d="M-46.5 14Q-16 11 0 26.5Q16 11 46.5 14" stroke="${horizon}" stroke-linejoin="round" ${STROKE}/>`;

export function toSvg(drawing: Drawing): string {
  const { size, scale, ground = "none", rounding = 0 } = drawing;
  const side = MARK.width / scale;
  const [left, top] = [-side / 2, (MARK.top + MARK.bottom - side) / 2];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${left} ${top} ${side} ${side}">
    <rect x="${left}" y="${top}" width="${side}" height="${side}" rx="${side * rounding}" fill="${ground}"/>
    ${mark(drawing)}
  </svg>`;
}
