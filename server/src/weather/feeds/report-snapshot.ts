/** How the reports of one kind are told apart. */
export interface ReportIdentity<Report> {
  /** A snapshot holds one report for each key. */
  getKey: (report: Report) => string;
  getText: (report: Report) => string;
  /** An ISO 8601 time; the latest wins among one poll's reports with the same key. */
  getTime: (report: Report) => string;
}

export interface StoredReport<Report> {
  report: Report;
  /** When a poll first returned this text. */
  firstSeenAtMs: number;
}

export interface ReportSnapshot<Report> {
  /** The last report of every key seen so far. */
  reportsByKey: ReadonlyMap<string, StoredReport<Report>>;
  /** The keys of the latest poll that returned any report. */
  listedKeys: ReadonlySet<string>;
}

/**
 * Merges a poll into `previous`. An unchanged text keeps its stored report, so its times never move and a frozen feed
 * never looks fresh. A key that the poll lacks keeps its report too.
 */
export function mergeReports<Report>(
  previous: ReportSnapshot<Report> | null,
  reports: Report[],
  { getKey, getText, getTime }: ReportIdentity<Report>,
  nowMs: number,
): ReportSnapshot<Report> {
  if (previous && reports.length === 0) return previous;

  const latestByKey = new Map<string, Report>();
  for (const report of reports) {
    const latest = latestByKey.get(getKey(report));
    if (!latest || getTime(report) > getTime(latest)) latestByKey.set(getKey(report), report);
  }

  const reportsByKey = new Map(previous?.reportsByKey);
  for (const [key, report] of latestByKey) {
    const stored = reportsByKey.get(key);
    if (!stored || getText(stored.report) !== getText(report)) reportsByKey.set(key, { report, firstSeenAtMs: nowMs });
  }
  return { reportsByKey, listedKeys: new Set(latestByKey.keys()) };
}
