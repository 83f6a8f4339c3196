import type { Stage, Transition, WorkflowDesign } from './model';

/** Heights are counted in lines: one for a stage's name, and one for each way out of it. */
export interface Box {
  stage: Stage;
  top: number;
  exits: Transition[];
}

/** Leaves its own line of one box, and arrives at the name of another. */
export interface Arrow {
  transition: Transition;
  start: number;
  end: number;
  /** Counted outwards from the boxes: to the right going down, and negative, to the left, going up. */
  lane: number;
}

const GAP = 0.5;

const span = ({ start, end }: Arrow) => [Math.min(start, end), Math.max(start, end)] as const;

function overlap(one: Arrow, other: Arrow): boolean {
  const [[top, foot], [otherTop, otherFoot]] = [span(one), span(other)];
  return top <= otherFoot && otherTop <= foot;
}

/** One column of boxes with arrows beside it, so that no arrow crosses a box or a word. */
export function diagramOf({ stages, transitions }: WorkflowDesign) {
  let height = -GAP;
  const boxes = stages.map((stage): Box => {
    const exits = transitions.filter(({ from }) => from === stage.key);
    const top = height + GAP;
    height = top + 1 + exits.length;
    return { stage, top, exits };
  });
  const tops = new Map(boxes.map(({ stage, top }) => [stage.key, top]));
  const topOf = ({ to }: Transition) => tops.get(to) ?? 0;

  // With the farthest leaving first and the shortest running innermost, a box's arrows nest.
  const arrows = boxes
    .flatMap(({ top, exits }) =>
      exits
        .sort((a, b) => topOf(b) - topOf(a))
        .map((transition, index): Arrow => ({
          transition,
          start: top + index + 1.5,
          end: topOf(transition) + 0.5,
          lane: 0,
        })),
    )
    .sort((a, b) => Math.abs(a.end - a.start) - Math.abs(b.end - b.start));
  for (const arrow of arrows) {
    const side = arrow.end > arrow.start ? 1 : -1;
    const rivals = arrows.filter((other) => other.end !== arrow.end && overlap(arrow, other));
    const taken = new Set([0, ...rivals.map(({ lane }) => lane)]);
    while (taken.has(arrow.lane)) arrow.lane += side;
  }
  return { boxes, arrows, height: Math.max(0, height) };
}
