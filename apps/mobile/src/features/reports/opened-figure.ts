import type { Figure, Report } from '@wayload/core';

export interface OpenedFigure {
  figure: Figure;
  /** The row's key. A total has none. */
  key?: string;
  title: string;
  summary: string;
}

export interface ReportPartProps {
  report: Report;
  onOpen: (figure: OpenedFigure) => void;
}
