import type { AtisFact, AtisReport, AtisTopic } from '@/services/api/generated';

/** In the order in which a summary names the topics. */
const TOPIC_LABELS: Record<AtisTopic, string> = {
  runway: 'runway',
  closure: 'closures',
  runwayCondition: 'runway condition',
  approach: 'approach',
  wind: 'wind',
  visibility: 'visibility',
  weather: 'weather',
  cloud: 'cloud',
  temperature: 'temperature',
  qnh: 'QNH',
  transitionLevel: 'transition level',
  trend: 'trend',
  notice: 'notices',
};

export interface AtisChanges {
  /** Such as "Changed since Q: runway, wind, QNH". */
  summary: string;
  /** For each line of the newer report, the facts that the older report lacks. */
  newFactsByLine: AtisFact[][];
}

function listFacts(report: AtisReport): AtisFact[] {
  return report.lines.flatMap((line) => line.facts);
}

function getFactKey({ topic, value }: AtisFact): string {
  return `${topic}:${value}`;
}

/** Returns the members of `facts` that `report` does not state. */
function findAbsentFacts(facts: AtisFact[], report: AtisReport): AtisFact[] {
  const keys = new Set(listFacts(report).map(getFactKey));
  return facts.filter((fact) => !keys.has(getFactKey(fact)));
}

/** Compares the facts that the server decoded, so that a new letter, time, wording or order is no change. */
export function compareAtis(previous: AtisReport, current: AtisReport): AtisChanges {
  const newFactsByLine = current.lines.map((line) => findAbsentFacts(line.facts, previous));
  const removedFacts = findAbsentFacts(listFacts(previous), current);
  const changedTopics = new Set<string>([...newFactsByLine.flat(), ...removedFacts].map((fact) => fact.topic));
  const labels = Object.entries(TOPIC_LABELS).flatMap(([topic, label]) => (changedTopics.has(topic) ? [label] : []));

  const previousName = previous.letter ?? 'the previous ATIS';
  const summary =
    labels.length > 0 ? `Changed since ${previousName}: ${labels.join(', ')}` : `No change since ${previousName}`;
  return { summary, newFactsByLine };
}
