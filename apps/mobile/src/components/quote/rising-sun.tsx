import { FULL_SUN } from "@gunbegun/domain/road/sun";
import { useId } from "react";

import { Arrive } from "@/components/ui/arrive";
import { Circle, Defs, RadialGradient, Stop, Svg } from "@/components/ui/svg";
import { useColors } from "@/hooks/use-theme";

const SUNRISE_MS = 1000;
const GLOW = 130;
const DISC = 17;
const RAYS = 24;
/** How far the sun's middle stands above the bottom of the sky, at each of its heights. */
const LIFTS = [0, 24, 40, 52];

export type SunPlace = {
  /** From 0, only a glow, to 3. `undefined` while the records are read. */
  sun: number | undefined;
  /** The height to rise from as it appears. Otherwise it only moves when `sun` changes. */
  risesFrom?: number;
};

type Props = { sun: number; risesFrom?: number; scale: number };

function Sun({ sun, risesFrom = sun, scale }: Props) {
  const { accent } = useColors();
  const glow = useId();
  const size = GLOW * scale;
  const box = { width: size, height: size, viewBox: `${-GLOW / 2} ${-GLOW / 2} ${GLOW} ${GLOW}` };
  const lift = (height: number) => ({ y: -(LIFTS[height] ?? 0) * scale });
  const shine = (height: number) => ({ opacity: height === FULL_SUN ? 1 : 0 });
  // Twelve short, wide dashes of a circle's outline are the rays.
  const rayGap = (2 * Math.PI * RAYS) / 12 - 2;
  return (
    <Arrive
      from={lift(risesFrom)}
      to={lift(sun)}
      duration={SUNRISE_MS}
      style={{ position: "absolute", bottom: -size / 2, left: "76%", marginLeft: -size / 2 }}
    >
      <Svg {...box}>
        <Defs>
          <RadialGradient id={glow}>
            <Stop offset={0.2} stopColor={accent} stopOpacity={0.55} />
            <Stop offset={0.55} stopColor={accent} stopOpacity={0.16} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={GLOW / 2} fill={`url(#${glow})`} />
        <Circle r={DISC} fill={accent} />
      </Svg>
      <Arrive
        from={shine(risesFrom)}
        to={shine(sun)}
        duration={SUNRISE_MS}
        style={{ position: "absolute" }}
      >
        <Svg {...box}>
          <Circle
            r={RAYS}
            fill="none"
            stroke={accent}
            strokeWidth={6}
            strokeDasharray={[2, rayGap]}
          />
        </Svg>
      </Arrive>
    </Arrive>
  );
}

/** It waits for the records, so that a sun that is already up does not rise at every start. */
export function RisingSun({ sun, ...rest }: SunPlace & { scale: number }) {
  return sun === undefined ? null : <Sun sun={sun} {...rest} />;
}
