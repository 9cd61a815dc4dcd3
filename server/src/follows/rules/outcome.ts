import type { FollowCard, Palette } from '../cards/card.schema.js';
import type { EvaluationState, FollowEvent } from '../evaluation-state.js';

export interface EvaluationContext {
  nowMs: number;
  palette: Palette;
}

/** What the rules of one kind of follow conclude from one observation. */
export interface Outcome {
  state: EvaluationState;
  events: FollowEvent[];
  card: FollowCard | null;
  link: string;
  nextCheckAtMs: number;
}
