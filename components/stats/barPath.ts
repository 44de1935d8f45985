const MAX_TIP_RADIUS = 6;

/** `base` and `tip` are y coordinates. A bar below the axis has its tip under its base. */
type Bar = { left: number; width: number; base: number; tip: number; isRounded: boolean };

export function createBarPath({ left, width, base, tip, isRounded }: Bar): string {
  const right = left + width;
  const radius = isRounded ? Math.min(MAX_TIP_RADIUS, width / 2, Math.abs(base - tip)) : 0;
  const curveStart = tip + Math.sign(base - tip) * radius;
  return [
    `M ${left} ${base}`,
    `V ${curveStart}`,
    `Q ${left} ${tip} ${left + radius} ${tip}`,
    `H ${right - radius}`,
    `Q ${right} ${tip} ${right} ${curveStart}`,
    `V ${base} Z`,
  ].join(' ');
}
