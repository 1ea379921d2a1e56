/**
 * The line through fewer of its points, within `tolerance` of all of them, and rounded to whole numbers. It takes one
 * pass: each point narrows the fan of directions in which a straight run from the last kept one may go on.
 */
export function simplify(points: readonly number[], tolerance: number): number[] {
  let fromX = points[0];
  let fromY = points[1];
  const kept = [Math.round(fromX), Math.round(fromY)];
  // The run's first direction, how far it has come that way, and the fan as slopes against that direction.
  let headingX = 0;
  let headingY = 0;
  let reached = 0;
  let lowest = 0;
  let highest = 0;

  for (let i = 2; i < points.length; i += 2) {
    if (reached > 0) {
      const dx = points[i] - fromX;
      const dy = points[i + 1] - fromY;
      const along = dx * headingX + dy * headingY;
      const slope = (dy * headingX - dx * headingY) / along;
      if (along >= reached && slope >= lowest && slope <= highest) {
        const play = tolerance / along;
        if (slope - play > lowest) lowest = slope - play;
        if (slope + play < highest) highest = slope + play;
        reached = along;
        continue;
      }
      fromX = points[i - 2];
      fromY = points[i - 1];
      kept.push(Math.round(fromX), Math.round(fromY));
      reached = 0;
    }
    const dx = points[i] - fromX;
    const dy = points[i + 1] - fromY;
    const distance = Math.sqrt(dx * dx + dy * dy);
    if (distance <= tolerance) continue;
    headingX = dx / distance;
    headingY = dy / distance;
    reached = distance;
    highest = tolerance / distance;
    lowest = -highest;
  }
  kept.push(Math.round(points[points.length - 2]), Math.round(points[points.length - 1]));
  return kept;
}
