import Svg, { Rect } from "react-native-svg";

import { PALETTES } from "@/lib/theme/tokens";

const BRAND = PALETTES.light;

export function Logo({ size = 32 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Rect width={32} height={32} rx={9} fill={BRAND.primary} />
      <Rect x={9} y={6.5} width={6} height={19} rx={1.6} fill={BRAND["on-primary"]} />
      <Rect x={9} y={19.5} width={15} height={6} rx={1.6} fill={BRAND["primary-foreground"]} />
    </Svg>
  );
}
